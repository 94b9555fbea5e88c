import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LossSite } from '../../../domain/labs/chainModel';
import { getLossBlockCounts, type ChainAccount } from '../../../domain/labs/chainParts';
import { ClayImage } from '../../common/ClayImage';
import { SpringPressable } from '../../common/SpringPressable';
import { StageBox } from '../stage/StageBox';
import { StageLabel } from '../stage/StageLabel';
import { PILE_BASES } from './chainLayout';

const LOSS_SITES: LossSite[] = ['converter', 'device'];

interface ChainPilesProps {
  account: ChainAccount;
  hiddenSites: readonly LossSite[];
  onReveal: (site: LossSite) => void;
}

/** Labels the piles of a finished run, or covers a thermal pile with a cloud to press. */
export function ChainPiles({ account, hiddenSites, onReveal }: ChainPilesProps) {
  const { t } = useTranslation();
  const lossCounts = getLossBlockCounts(account);
  return (
    <>
      <StageLabel
        at={{ x: PILE_BASES.useful.x, y: 326 }}
        text={`${t(`common.energyKinds.${account.usefulKind}`)} ${account.usefulBlockCount}`}
      />
      {LOSS_SITES.map(site =>
        hiddenSites.includes(site) ? (
          <StageBox key={site} at={{ x: PILE_BASES[site].x, y: 72 }} width={104} isInteractive>
            <SpringPressable
              accessibilityLabel={t(`energyLabs.chain.reveal.${site}`)}
              sound="star"
              onPress={() => onReveal(site)}
              style={styles.fill}
            >
              <ClayImage name="labs/puff" style={styles.fill} />
            </SpringPressable>
          </StageBox>
        ) : (
          <StageLabel
            key={site}
            at={{ x: PILE_BASES[site].x, y: 113 }}
            text={`${t('common.energyKinds.thermal')} ${lossCounts[site]}`}
            color="accent"
          />
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
});
