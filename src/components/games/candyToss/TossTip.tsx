import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTossHint } from '../../../domain/candyToss/hints';
import { getLoadArmCm } from '../../../domain/candyToss/lever';
import { TipCard } from '../shared/TipCard';
import type { TossPieceProps } from './pieceProps';

interface TossTipProps extends Omit<TossPieceProps, 'viewport'> {
  title: string;
}

/** The level's idea before the first shot, and 데굴이's hint after a miss. */
export const TossTip = memo(function TossTipView({ title, config, toss }: TossTipProps) {
  const { t } = useTranslation();
  const lastShot = toss.shots.at(-1);
  if (!toss.isAiming) {
    return null;
  }
  if (!lastShot) {
    return <TipCard title={title} message={config.tip} />;
  }
  return (
    <TipCard
      speaker="characters/degul-think"
      message={t(`candyToss.hints.${getTossHint(config, lastShot, toss.shots.length)}`, {
        lengthCm: getLoadArmCm(config.solution.fulcrumRatio),
        angleDeg: config.solution.angleDeg,
      })}
    />
  );
});
