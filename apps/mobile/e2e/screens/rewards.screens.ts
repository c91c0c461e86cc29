import { expect, type Page } from '@playwright/test';
import { getButton, getControl, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

const REWARDS = { route: 'Tabs', params: { screen: 'Rewards' } };

async function openSection(page: Page, name: string): Promise<void> {
  const segment = getControl(page, 'radio', name);
  await segment.click();
  await segment.evaluate((element) => element.scrollIntoView());
}

async function revealReward(page: Page, buttonName: string): Promise<void> {
  await pressButton(page, buttonName);
  await expect(getButton(page, /^(Next reward|Done)$/)).toBeEnabled();
}

captureScreen('rewards-new-certificates', REWARDS, async (page) => {
  await saveScreenshot(page, 'rewards-new');
  await getButton(page, /^Mystery card/)
    .first()
    .click();
  await saveScreenshot(page, 'rewards-missing-card');
  await pressButton(page, 'Close');
  await openSection(page, 'Certificates');
});

captureScreen('rewards-ranks', { ...REWARDS, scenario: 'week' }, async (page) => {
  await saveScreenshot(page, 'rewards-week');
  await openSection(page, 'Star cards');
  await saveScreenshot(page, 'rewards-week-cards');
  await openSection(page, 'Achievements');
  await saveScreenshot(page, 'rewards-achievements');
  await pressButton(page, 'Week in Orbit');
  await saveScreenshot(page, 'rewards-achievement-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Rank 4 of 11');
});

captureScreen('rewards-complete-certificates', { ...REWARDS, scenario: 'complete' }, async (page) => {
  await saveScreenshot(page, 'rewards-complete');
  await openSection(page, 'Star cards');
  await saveScreenshot(page, 'rewards-complete-cards');
  await pressButton(page, 'The Sun');
  await saveScreenshot(page, 'rewards-card-picture');
  await pressButton(page, 'The Sun');
  await saveScreenshot(page, 'rewards-card-fact');
  await pressButton(page, 'Back');
  await openSection(page, 'Certificates');
});

captureScreen('rewards-long-title-card', { ...REWARDS, scenario: 'complete' }, async (page) => {
  const tile = getButton(page, 'Perseverance');
  await getButton(page, 'The Sun').hover();
  // The list mounts a row only when it is near the viewport.
  while ((await tile.count()) === 0) await page.mouse.wheel(0, 300);
  await tile.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await saveScreenshot(page, 'rewards-long-title');
  await tile.click();
});

captureScreen('reveal-achievement', { ...REWARDS, scenario: 'rewards-waiting' }, async (page) => {
  await saveScreenshot(page, 'reveal-banner');
  await pressButton(page, 'Open your star card');
  await saveScreenshot(page, 'reveal-sealed');
  await revealReward(page, 'Flip it over');
  await getButton(page, 'Black Hole').hover();
  await page.mouse.down();
  await saveScreenshot(page, 'reveal-legendary');
  await page.mouse.up();
  await revealReward(page, 'Next reward');
  await saveScreenshot(page, 'reveal-rank');
  await revealReward(page, 'Next reward');
});

captureScreen('reveal-empty', { route: 'RewardReveal' });
