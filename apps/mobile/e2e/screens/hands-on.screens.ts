import { expect, type Page } from '@playwright/test';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { dragInScene, expectCaption, getLessonLaunch, turnToHandsOnPage } from '../support/hands-on-steps';

/** Saves the page as it opens, with its hint, and again after `playScene`. */
function captureScene(name: string, lessonId: string, playScene: (page: Page) => Promise<void>): void {
  captureScreen(`hands-on-${name}-used`, getLessonLaunch(lessonId), async (page) => {
    await turnToHandsOnPage(page);
    await expect(page.getByRole('slider').or(page.getByRole('radiogroup')).first()).toBeInViewport({ ratio: 1 });
    await saveScreenshot(page, `hands-on-${name}`);
    await playScene(page);
  });
}

captureScene('tilt-earth', 'day-night-seasons', async (page) => {
  await dragInScene(page, [88, 171], [56, 166]);
  await expectCaption(page, 'No tilt, no seasons');
  await saveScreenshot(page, 'hands-on-tilt-earth-upright');
  await dragInScene(page, [64, 166], [90, 171]);
  await dragInScene(page, [64, 230], [270, 270]);
  await expectCaption(page, 'North fall, south spring');
});

captureScene('solar-storm', 'solar-storms', async (page) => {
  await dragInScene(page, [102, 272], [170, 272]);
  await expectCaption(page, /shield bends|auroras/);
  await page.waitForTimeout(1000);
});

captureScene('moon-phases', 'phases-and-eclipses', async (page) => {
  await dragInScene(page, [114, 375], [250, 226]);
  await expectCaption(page, 'Waning gibbous');
});

captureScene('weigh-yourself', 'mars', async (page) => {
  await dragInScene(page, [48, 158], [48, 374]);
  await saveScreenshot(page, 'hands-on-weigh-yourself-jupiter');
  await page.getByRole('radio', { name: 'Moon' }).click();
  await expectCaption(page, 'Moon: one sixth as heavy');
  await page.waitForTimeout(1500);
});

captureScene('fill-jupiter', 'jupiter', (page) =>
  dragInScene(page, [156, 148], [170, 148], async () => {
    await expectCaption(page, /Keep pouring|halfway|Almost|Full/);
    await saveScreenshot(page, 'hands-on-fill-jupiter-pouring');
    await expectCaption(page, 'Full! About 1,300 Earths fit');
  }),
);

captureScene('swing-comet', 'comets-and-meteors', async (page) => {
  await dragInScene(page, [222, 172], [122, 304]);
  await expectCaption(page, 'Close and hot: a long tail');
});

captureScene('newtons-cannon', 'gravity-and-orbits', async (page) => {
  await dragInScene(page, [268, 166], [293, 166]);
  await expectCaption(page, 'Too slow: the ball lands');
  await saveScreenshot(page, 'hands-on-newtons-cannon-landed');
  await dragInScene(page, [293, 166], [362, 166]);
  await expectCaption(page, 'So fast that it escapes');
  await saveScreenshot(page, 'hands-on-newtons-cannon-escaped');
  await dragInScene(page, [362, 166], [316, 166]);
  await expectCaption(page, 'It keeps missing. An orbit!');
});

captureScene('raise-orbit', 'satellites', async (page) => {
  await dragInScene(page, [263, 302], [319, 333]);
  await expectCaption(page, 'One lap takes 1 day');
});

captureScene('send-signal', 'farthest-probes', async (page) => {
  await dragInScene(page, [206, 176], [342, 174]);
  await page.waitForTimeout(3500);
  await saveScreenshot(page, 'hands-on-send-signal-traveling');
  await expectCaption(page, 'Voyager 1: about 1 day');
});

captureScene('measure-parallax', 'measuring-space', async (page) => {
  await dragInScene(page, [88, 382], [312, 381]);
  await dragInScene(page, [200, 270], [200, 214]);
  await expectCaption(page, 'Far star: a small shift left');
});

captureScene('stretch-universe', 'big-bang', async (page) => {
  await dragInScene(page, [264, 268], [328, 268]);
  await expectCaption(page, 'Every gap is 2 times as big');
});
