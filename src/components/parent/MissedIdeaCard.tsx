import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { QUIZ_QUESTIONS } from '../../content/quizQuestions';
import { getTopic } from '../../content/topics';
import { findMostMissedIdea } from '../../domain/missedQuestions';
import { useDocument } from '../../hooks/useDocument';
import { SectionCard } from '../common/SectionCard';
import { Typography } from '../common/Typography';

export function MissedIdeaCard() {
  const { t } = useTranslation();
  const missedIdea = findMostMissedIdea(useDocument('missedQuestions'), QUIZ_QUESTIONS);
  const topic = missedIdea && getTopic(missedIdea.topicId);
  const idea = missedIdea && topic?.ideas[missedIdea.chapterIndex];
  return (
    <SectionCard title={t('parent.missed.title')} image="characters/degul-think">
      {idea ? (
        <>
          <Typography variant="noteBold">{idea.title}</Typography>
          <Typography variant="caption" color="textMuted">
            {t('parent.missed.source', { title: topic?.title, missCount: missedIdea.missCount })}
          </Typography>
          <View style={styles.question}>
            <Typography variant="tag" color="note">
              {t('parent.missed.ask')}
            </Typography>
            <Typography>{idea.parentQuestion}</Typography>
          </View>
        </>
      ) : (
        <Typography variant="note" color="textMuted">
          {t('parent.missed.none')}
        </Typography>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  question: { padding: SPACING.md, borderRadius: RADII.small, backgroundColor: COLORS.noteSurface },
});
