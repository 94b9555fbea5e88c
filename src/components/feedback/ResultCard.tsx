import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useTimeout } from '../../hooks/useTimeout';
import { Card } from '../common/Card';
import { Character } from '../common/Character';
import { ClayImage } from '../common/ClayImage';
import { Entrance } from '../common/Entrance';
import { Typography } from '../common/Typography';

const STAR_INTERVAL_MS = 220;
/** The time at which the last star has appeared and the confetti starts. */
export const CELEBRATION_DELAY_MS = 4 * STAR_INTERVAL_MS;

interface ResultStarProps {
  starNumber: number;
  isEarned: boolean;
  size: number;
}

function ResultStar({ starNumber, isEarned, size }: ResultStarProps) {
  const playFeedback = useFeedback();
  const delayMs = starNumber * STAR_INTERVAL_MS;
  useTimeout(() => playFeedback('star'), isEarned ? delayMs : null);
  return (
    <View style={{ transform: [{ rotate: `${(starNumber - 2) * 12}deg` }] }}>
      <ClayImage name="icons/star-empty" size={size} />
      {isEarned && (
        <Entrance effect="pop" delayMs={delayMs} style={StyleSheet.absoluteFill}>
          <ClayImage name="icons/star" size={size} />
        </Entrance>
      )}
    </View>
  );
}

interface ResultCardProps {
  title: string;
  starCount: number;
  score: number;
  children?: ReactNode;
}

/** The celebration of a finished quiz or level: a character, three stars and the score. */
export function ResultCard({ title, starCount, score, children }: ResultCardProps) {
  const { t } = useTranslation();
  const { isCompact, height } = useScreenGeometry();
  const playFeedback = useFeedback();
  const starsLabel = t('common.stars', { starCount });
  const scoreLabel = t('common.points', { score });
  useAnnouncement(`${title} ${scoreLabel}, ${starsLabel}`);
  useTimeout(() => playFeedback('celebrate'), starCount > 0 ? CELEBRATION_DELAY_MS : null);
  const starSize = isCompact ? 56 : 84;

  return (
    <View>
      <Character
        image={starCount > 0 ? 'characters/degul-cheer' : 'characters/degul-think'}
        size={Math.min(260, height * (isCompact ? 0.17 : 0.24))}
        style={styles.character}
      />
      <View
        accessible
        role="img"
        accessibilityLabel={starsLabel}
        style={[styles.stars, { marginBottom: -starSize * 0.6 }]}
      >
        {[1, 2, 3].map(starNumber => (
          <ResultStar
            key={starNumber}
            starNumber={starNumber}
            isEarned={starNumber <= starCount}
            size={starNumber === 2 ? starSize * 1.25 : starSize}
          />
        ))}
      </View>
      <Card style={[styles.card, { paddingTop: starSize * 0.6 + SPACING.xs }]}>
        <Typography role="heading" variant={isCompact ? 'question' : 'headline'} isCentered>
          {title}
        </Typography>
        <Typography variant={isCompact ? 'syllable' : 'score'} color="accent" isCentered>
          {scoreLabel}
        </Typography>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  character: { alignSelf: 'center', marginBottom: -SPACING.sm },
  stars: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  card: { gap: SPACING.xs },
});
