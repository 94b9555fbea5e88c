import { expect } from '@playwright/test';
import { getExperiment } from '../../src/content/experiments';
import { getVideoTimeline } from '../../src/content/getVideoTimeline';
import { TOPICS } from '../../src/content/topics';
import { FIXTURE_PROGRESS } from '../../test/fixtureProgress';
import { downloadPack } from '../support/downloadPack';
import { answerQuestion } from '../support/quiz';
import { getVideo, scrubTo, waitForPosition } from '../support/video';
import type { TourLeg } from './tourContext';

export const tourLessons: TourLeg = async ({ page, t, open, press, reach }) => {
  await open();
  await reach('home-first-launch');
  await press(t('home.learn'));
  await reach('learn-locked');
  await press(TOPICS[0]!.title);
  await reach('download-highlighted');
  await downloadPack(page, 'pack-1');
  await reach('download-ready');
  await press(t('common.back'));
  await press(TOPICS[0]!.title);
  await reach('topic-unwatched');
  await scrubTo(page, 0.35);
  await press(t('player.fullScreen'));
  await reach('topic-full-screen');
  await open(undefined, FIXTURE_PROGRESS);
  await reach('home-with-progress');
  await press(t('home.learn'));
  await reach('learn-with-progress');
  await press(TOPICS[1]!.title);
  await reach('topic-watched');
  await press(t('common.learnMore'));
  await reach('topic-learn-more');
  await open({ name: 'LessonChapter', params: { topicId: 't1', chapterIndex: 3 } });
  // Replacing the source below would reject a play request that is still pending.
  await waitForPosition(page, getVideoTimeline('t1').chapters[3]!.startSec + 0.2);
  await reach('lesson-chapter');
  await getVideo(page).evaluate((video: HTMLVideoElement) => (video.src = 'data:video/mp4,'));
  await expect(page.getByText(t('player.damaged'))).toBeVisible();
  await reach('video-unplayable');
};

export const tourQuizzes: TourLeg = async ({ page, t, open, press, reach }) => {
  await open({ name: 'Quiz', params: { topicId: 't1', type: 'ox' } });
  await reach('quiz-ox');
  await answerQuestion(page, true);
  await reach('quiz-ox-correct');
  await press(t('common.close'));
  await reach('quiz-leave');
  await open({ name: 'Quiz', params: { topicId: 't6', type: 'word' } });
  await reach('quiz-word');
  await answerQuestion(page, false);
  await reach('quiz-word-wrong');
  for (const correctCount of [4, 1]) {
    const outcomes = Array.from({ length: 5 }, (_, index) => index < correctCount);
    await open({ name: 'QuizResult', params: { topicId: 't1', type: 'ox', outcomes } });
    await reach(`quiz-result-${correctCount}-correct`);
  }
  await open({ name: 'Review' });
  await reach('review-empty');
  await open({ name: 'Review' }, FIXTURE_PROGRESS);
  await reach('review-waiting');
};

export const tourExperiments: TourLeg = async ({ page, t, open, press, reach }) => {
  const { title, prediction } = getExperiment('e12');
  const timeline = getVideoTimeline('e12');
  await open({ name: 'Experiments' }, FIXTURE_PROGRESS);
  await reach('experiments');
  await open({ name: 'Experiments', params: { topicId: 't7' } });
  await reach('experiments-filtered');
  await press(title);
  await reach('experiment-locked');
  await press(t('player.download'));
  await downloadPack(page, 'pack-4');
  await press(t('common.back'));
  await reach('experiment');
  await scrubTo(page, (timeline.predictionSec - 1) / timeline.durationSec);
  await press(t('player.play'));
  await reach('experiment-safety');
  await press(t('experiments.promise'));
  await expect(page.getByText(t('experiments.predictHint'))).toBeVisible();
  await reach('experiment-prediction');
  await press(prediction.choices[1]!.label);
  await page.getByRole('tab', { name: timeline.chapters.at(-1)!.title }).click();
  await reach('experiment-response');
  await page.getByRole('tab', { name: t('experiments.tabs.summary') }).click();
  await page.getByRole('checkbox').first().click();
  await reach('experiment-materials');
  await page.getByRole('checkbox').last().click();
  await reach('experiment-principle');
};

export const tourLabs: TourLeg = async ({ open, reach }) => {
  for (const { id } of TOPICS) {
    await open({ name: 'Lab', params: { topicId: id } });
    await reach(`lab-${id}`);
  }
};
