import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { getRange } from '../../../domain/candyToss/ballistics';
import { isBlocked } from '../../../domain/candyToss/shot';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Tag } from '../../common/Tag';
import type { AimedPieceProps } from './pieceProps';

interface DistanceTagsProps extends Omit<AimedPieceProps, 'viewport'> {
  hasFullPreview: boolean;
}

/** Compares the pouch's distance with the computed range, or else with the last shot's. */
export function DistanceTags({ config, toss, aim, hasFullPreview }: DistanceTagsProps) {
  const { t } = useTranslation();
  const { contentWidth } = useScreenGeometry();
  const lastShot = toss.landedShots.at(-1);
  const landedAim = lastShot && !isBlocked(lastShot) ? lastShot.aim : null;
  const shownAim = hasFullPreview ? aim : landedAim;
  return (
    <View style={[styles.row, { width: contentWidth }]}>
      <Tag
        tone="note"
        label={t('candyToss.pouchDistance', { metres: config.pouch.x.toFixed(1) })}
      />
      {shownAim && (
        <Tag
          label={t(hasFullPreview ? 'candyToss.range' : 'candyToss.lastRange', {
            metres: getRange(config.speedFactor, shownAim).toFixed(1),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
