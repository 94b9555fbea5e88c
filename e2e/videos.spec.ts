import { expect, test, type Page } from '@playwright/test';
import { PACK_DEFINITIONS } from '../src/config/packs';
import { EXPERIMENTS } from '../src/content/experiments';
import { getVideoTimeline } from '../src/content/getVideoTimeline';
import { getTopic, TOPICS } from '../src/content/topics';
import { createExperimentView } from '../test/createRecords';
import { getButton } from './support/app';
import { openAppWithPacks } from './support/downloadPack';
import { getVideo, pressPlay, waitForPosition } from './support/video';

const experimentViews = EXPERIMENTS.map(({ id }) =>
  createExperimentView({ experimentId: id, safetyNoteSeen: true }),
);

async function expectVideosToPlay(
  page: Page,
  sectionName: string,
  videos: { id: string; title: string }[],
) {
  await getButton(page, sectionName).click();
  for (const { id, title } of videos) {
    await getButton(page, title).click();
    await pressPlay(page);
    await waitForPosition(page, 0.3);
    const { duration, videoHeight } = await getVideo(page).evaluate((video: HTMLVideoElement) => ({
      duration: video.duration,
      videoHeight: video.videoHeight,
    }));
    expect(duration, id).toBeCloseTo(getVideoTimeline(id).durationSec, 0);
    expect(videoHeight, id).toBeGreaterThanOrEqual(540);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Back').click();
}

for (const { id: packId } of PACK_DEFINITIONS) {
  test(`every video of ${packId} plays from the installed pack, offline`, async ({ page }) => {
    // The list mounts only the rows near the viewport.
    await page.setViewportSize({ width: 390, height: 2400 });
    await openAppWithPacks(page, [packId], { documents: { experimentViews } });
    await page.route(/\.(zip|json|mp4|jpg)$/, route => route.abort('internetdisconnected'));

    await expectVideosToPlay(
      page,
      'Learn',
      TOPICS.filter(topic => topic.packId === packId),
    );
    await expectVideosToPlay(
      page,
      'Experiments',
      EXPERIMENTS.filter(({ topicId }) => getTopic(topicId).packId === packId),
    );
  });
}
