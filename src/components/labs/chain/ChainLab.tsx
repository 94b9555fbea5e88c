import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';
import { CHAIN_MODEL } from '../../../domain/labs/chainModel';
import {
  CHAIN_BLOCK_COUNT,
  CHAIN_SLOTS,
  getChainAccount,
  SLOT_PARTS,
  SOURCES,
} from '../../../domain/labs/chainParts';
import { useFeedbackOnIncrease } from '../../../hooks/useFeedbackOnIncrease';
import { useLabSimulation } from '../../../hooks/useLabSimulation';
import { LabButton } from '../frame/LabButton';
import { StatusLine } from '../frame/StatusLine';
import { LabFrame, type LabProps } from '../frame/LabFrame';
import { Actor, Sprite } from '../stage/Sprite';
import { StageLabel } from '../stage/StageLabel';
import { ChainBlocks } from './ChainBlocks';
import { getChainLayout, PART_IMAGES, PILE_BASES, SLOT_SIZE, summarizeChain } from './chainLayout';
import { ChainPiles } from './ChainPiles';
import { ChainSlots } from './ChainSlots';
import { formatChainReadings, formatChainStatus } from './chainTexts';
import { ChainTray } from './ChainTray';

const DEGUL_IMAGES = ['characters/degul-think', 'characters/degul-cheer'] as const;
const DRAG_GESTURE = { from: { x: 92, y: 68 }, to: { x: 76, y: 194 } };

export function ChainLab({ session }: LabProps) {
  const { t } = useTranslation();
  const { state, summary, dispatch } = useLabSimulation(CHAIN_MODEL, session, summarizeChain);
  const layout = useDerivedValue(() => getChainLayout(state.value));
  const { chain, activeSlot, phase } = summary;
  const account = getChainAccount(chain);
  const sourceKind = chain.source && SOURCES[chain.source].kind;
  const isBuilding = phase === 'building';
  useFeedbackOnIncrease(phase === 'running', 'launch');
  useFeedbackOnIncrease(summary.isPowered, 'star');

  return (
    <LabFrame
      session={session}
      gesture={chain.source ? null : DRAG_GESTURE}
      getReadings={() => formatChainReadings(t, chain)}
      meter={<StatusLine text={formatChainStatus(t, summary)} />}
      controls={
        <>
          {SLOT_PARTS[activeSlot].map(part => (
            <LabButton
              key={part}
              image={PART_IMAGES[part]}
              label={t(`energyLabs.chain.parts.${part}`)}
              isSelected={chain[activeSlot] === part}
              onPress={() => dispatch({ type: 'setPart', slot: activeSlot, part })}
            />
          ))}
          <LabButton
            icon="power"
            label={t('energyLabs.chain.run')}
            caption={t('energyLabs.chain.captions.run')}
            isPrimary
            disabled={account === null}
            onPress={() => dispatch({ type: 'run' })}
          />
        </>
      }
    >
      {account?.usefulKind === 'light' && (
        <Sprite layout={layout} part="glow" image="labs/glow" width={150} />
      )}
      <ChainSlots
        chain={chain}
        activeSlot={isBuilding ? activeSlot : null}
        onSelect={slot => dispatch({ type: 'selectSlot', slot })}
      />
      <Actor layout={layout} part="degul" images={DEGUL_IMAGES} width={100} />
      {CHAIN_SLOTS.map(slot => {
        const part = chain[slot];
        return (
          part && (
            <Sprite
              key={slot}
              layout={layout}
              part={slot}
              image={PART_IMAGES[part]}
              width={SLOT_SIZE - 14}
            />
          )
        );
      })}
      {sourceKind && <ChainBlocks chain={chain} hiddenSites={summary.hiddenSites} state={state} />}
      {sourceKind && isBuilding && (
        <StageLabel
          at={{ x: PILE_BASES.store.x, y: 326 }}
          text={`${t(`common.energyKinds.${sourceKind}`)} ${CHAIN_BLOCK_COUNT}`}
        />
      )}
      {account && phase === 'finished' && (
        <ChainPiles
          account={account}
          hiddenSites={summary.hiddenSites}
          onReveal={site => dispatch({ type: 'reveal', site })}
        />
      )}
      {isBuilding && <ChainTray slot={activeSlot} dispatch={dispatch} />}
    </LabFrame>
  );
}
