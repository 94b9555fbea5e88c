import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPERIMENTS } from '../../content/experiments';
import { CHALLENGES_PER_LAB, countCompletedChallenges } from '../../domain/labProgress';
import { getStarCount } from '../../domain/quizScoring';
import { getBestScore, getLimitingQuiz, getTopicProgress } from '../../domain/topicProgress';
import { useDocument } from '../../hooks/useDocument';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Topic } from '../../types/content';
import { AdvancedNote } from '../common/AdvancedNote';
import { CharacterSpeech } from '../common/CharacterSpeech';
import { Entrance, STAGGER_MS } from '../common/Entrance';
import { LinkRow } from '../common/LinkRow';
import { StarRow } from '../common/StarRow';
import { Typography } from '../common/Typography';

const QUIZ_ROWS = [
  { type: 'ox', image: 'icons/ox', tint: 'sky' },
  { type: 'word', image: 'icons/letters', tint: 'violet' },
] as const;

interface TopicActivitiesProps {
  topic: Topic;
  areQuizzesOpen: boolean;
}

/** Memoized, because its screen renders four times a second during playback. */
export const TopicActivities = memo(function TopicActivitiesView({
  topic,
  areQuizzesOpen,
}: TopicActivitiesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const topicId = topic.id;
  const progress = getTopicProgress(useDocument('topicProgress'), topicId);
  const completedCount = countCompletedChallenges(useDocument('labProgress'), topicId);
  const limitingQuiz = getLimitingQuiz(progress);
  const experimentCount = EXPERIMENTS.filter(experiment => experiment.topicId === topicId).length;

  return (
    <>
      {areQuizzesOpen ? (
        <>
          {QUIZ_ROWS.map(({ type, image, tint }, index) => {
            const score = getBestScore(progress, type);
            const scoreText = score > 0 ? t('games.bestScore', { score }) : t('learn.quizLength');
            return (
              <Entrance key={type} delayMs={index * STAGGER_MS}>
                <LinkRow
                  image={image}
                  tint={tint}
                  title={t(`quiz.names.${type}`)}
                  subtitle={type === limitingQuiz ? t('learn.quizNeeded') : scoreText}
                  accessory={<StarRow starCount={getStarCount(score)} size={22} />}
                  onPress={() => navigation.navigate('Quiz', { topicId, type })}
                />
              </Entrance>
            );
          })}
          <Entrance delayMs={QUIZ_ROWS.length * STAGGER_MS}>
            <LinkRow
              image="tiles/experiments"
              tint="mint"
              title={t('learn.relatedExperiments')}
              subtitle={t('learn.experimentCount', { experimentCount })}
              onPress={() => navigation.navigate('Experiments', { topicId })}
            />
          </Entrance>
        </>
      ) : (
        <CharacterSpeech image="characters/degul-think">{t('learn.watchFirst')}</CharacterSpeech>
      )}
      <LinkRow
        image="icons/hand"
        tint="yellow"
        title={t('learn.lab')}
        subtitle={t('learn.labProgress', { completedCount, challengeCount: CHALLENGES_PER_LAB })}
        onPress={() => navigation.navigate('Lab', { topicId })}
      />
      {areQuizzesOpen && (
        <CharacterSpeech image="characters/degul-push">
          <Typography>{topic.takeaway}</Typography>
        </CharacterSpeech>
      )}
      <AdvancedNote>
        {topic.advancedNotes.map(note => (
          <Typography key={note}>{note}</Typography>
        ))}
      </AdvancedNote>
    </>
  );
});
