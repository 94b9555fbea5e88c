import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, TINTS } from '../../config/theme';
import { getLimitingQuiz, isTopicComplete } from '../../domain/topicProgress';
import type { Topic } from '../../types/content';
import type { TopicProgress } from '../../types/records';
import { Badge } from '../common/Badge';
import { ClayImage } from '../common/ClayImage';
import { Medallion } from '../common/Medallion';
import { SpringPressable } from '../common/SpringPressable';
import { StarRow } from '../common/StarRow';
import { Typography } from '../common/Typography';

export const TOPIC_MEDALLION_SIZE = 100;

interface TopicStopProps {
  topic: Topic;
  progress: TopicProgress;
  isLocked: boolean;
  isCurrent: boolean;
  isOnRight: boolean;
  onPress: () => void;
}

function getStatusKey(progress: TopicProgress, isCurrent: boolean) {
  const limitingQuiz = getLimitingQuiz(progress);
  if (isTopicComplete(progress)) {
    return 'learn.status.complete';
  }
  if (limitingQuiz) {
    return `learn.status.${limitingQuiz}Needed` as const;
  }
  if (progress.animationWatched) {
    return 'learn.status.watched';
  }
  return isCurrent ? 'learn.status.current' : 'learn.status.new';
}

export function TopicStop({
  topic,
  progress,
  isLocked,
  isCurrent,
  isOnRight,
  onPress,
}: TopicStopProps) {
  const { t } = useTranslation();
  const status = t(getStatusKey(progress, isCurrent && !isLocked), { order: topic.order });
  const detail = isLocked ? t('common.locked') : t('common.stars', { starCount: progress.stars });
  return (
    <SpringPressable
      accessibilityLabel={`${topic.title}, ${status}, ${detail}`}
      onPress={onPress}
      style={[styles.stop, isOnRight && styles.rightStop]}
    >
      <View style={styles.medallion}>
        <Medallion size={TOPIC_MEDALLION_SIZE} finish={TINTS[topic.tint]} isCurrent={isCurrent}>
          <ClayImage name={topic.image} size={74} style={isLocked && styles.lockedImage} />
        </Medallion>
        {isTopicComplete(progress) && <Badge kind="tick" style={styles.tick} />}
        {isLocked && <Badge kind="download" size={38} style={styles.lock} />}
      </View>
      <View
        style={[
          styles.card,
          isOnRight ? styles.leftCard : styles.rightCard,
          isCurrent && styles.currentCard,
        ]}
      >
        <Typography variant="caption" color="textMuted">
          {status}
        </Typography>
        <Typography variant="row">{topic.title}</Typography>
        {isLocked ? (
          <Typography variant="captionBold" color="link">
            {detail}
          </Typography>
        ) : (
          <StarRow starCount={progress.stars} />
        )}
      </View>
    </SpringPressable>
  );
}

const CARD_OVERLAP = 36;

const styles = StyleSheet.create({
  stop: { maxWidth: '100%', alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center' },
  rightStop: { alignSelf: 'flex-end', flexDirection: 'row-reverse' },
  medallion: { zIndex: 1 },
  lockedImage: { opacity: 0.6 },
  tick: { position: 'absolute', top: -2, right: -2 },
  lock: { position: 'absolute', bottom: -4, right: 0 },
  card: {
    flexShrink: 1,
    minWidth: 206,
    paddingVertical: SPACING.sm - 2,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pressableCard,
  },
  leftCard: { marginRight: -CARD_OVERLAP, paddingRight: CARD_OVERLAP + SPACING.sm },
  rightCard: { marginLeft: -CARD_OVERLAP, paddingLeft: CARD_OVERLAP + SPACING.md },
  currentCard: { borderColor: COLORS.highlight },
});
