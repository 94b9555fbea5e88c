import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { getVideoTimeline } from '../../content/getVideoTimeline';
import { getTopic } from '../../content/topics';
import { formatDuration } from '../../domain/videoProgress';
import { useExperimentView } from '../../hooks/useExperimentView';
import { usePackFileUri } from '../../hooks/usePackFileUri';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Experiment } from '../../types/content';
import { Badge } from '../common/Badge';
import { PressableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { Typography } from '../common/Typography';
import { AdultRoleTag } from './AdultRoleTag';

interface ExperimentCardProps {
  experiment: Experiment;
}

export function ExperimentCard({ experiment }: ExperimentCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, title, adultRole } = experiment;
  const topic = getTopic(experiment.topicId);
  const { watched } = useExperimentView(id).view;
  const thumbnail = usePackFileUri(topic.packId, experiment.thumbnail);
  const isLocked = thumbnail.status === 'locked';
  const labelParts = [
    title,
    adultRole !== 'none' && t(`experiments.adultRoles.${adultRole}`),
    watched && t('experiments.watched'),
    isLocked && t('common.locked'),
  ];

  return (
    <PressableCard
      testID="experiment-card"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Experiment', { experimentId: id })}
      style={styles.card}
    >
      <Picture name={experiment.image} aspectRatio={4 / 3}>
        {thumbnail.uri && (
          <Image source={{ uri: thumbnail.uri }} fadeDuration={0} style={styles.thumbnail} />
        )}
        <View style={styles.badges}>
          {isLocked && <Badge kind="download" />}
          {watched && <Badge kind="tick" />}
        </View>
      </Picture>
      <View style={styles.text}>
        {adultRole !== 'none' && <AdultRoleTag adultRole={adultRole} style={styles.adultTag} />}
        <Typography variant="label" style={styles.title}>
          {title}
        </Typography>
        <View style={styles.details}>
          <Typography variant="caption" color="textMuted" style={styles.topic}>
            {topic.shortTitle}
          </Typography>
          <View style={styles.duration}>
            <Icon name="play-circle" size={16} color="link" />
            <Typography variant="captionBold" color="link">
              {formatDuration(getVideoTimeline(id).durationSec)}
            </Typography>
          </View>
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 6 },
  thumbnail: { position: 'absolute', width: '100%', height: '100%' },
  badges: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  text: { flexGrow: 1, gap: 2, padding: SPACING.xs },
  adultTag: { marginTop: -SPACING.lg - 2 },
  title: { flexGrow: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
  duration: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  topic: { flexGrow: 1 },
});
