import { expect, type Page } from '@playwright/test';
import { CUE_CAPTIONS } from '../../src/features/rocket-lab/flight/flight.messages';
import type { CueKind } from '../../src/features/rocket-lab/flight/timeline.types';
import { getControl, pressButton, type Launch } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

function createFlightLaunch(missionId: string, scenario: string = 'rocket-engineer'): Launch {
  return { scenario, route: 'RocketFlight', params: { missionId } };
}

async function stepToCue(page: Page, kind: CueKind): Promise<void> {
  const caption = page.getByTestId('flight-caption');
  for (let text = await caption.innerText(); text !== CUE_CAPTIONS[kind]; text = await caption.innerText()) {
    await pressButton(page, 'Next');
    await expect(caption).not.toHaveText(text);
  }
}

async function captureCue(page: Page, kind: CueKind, name: string = kind): Promise<void> {
  await stepToCue(page, kind);
  await saveScreenshot(page, `rocket-flight-${name}`);
}

captureScreen('rocket-missions-end', { scenario: 'rocket-engineer', route: 'RocketLab' }, async (page) => {
  await saveScreenshot(page, 'rocket-missions');
  await page.getByText('Off to Mars').scrollIntoViewIfNeeded();
});

captureScreen(
  'rocket-builder-styled',
  { route: 'RocketBuilder', params: { missionId: 'karman-line' } },
  async (page) => {
    await saveScreenshot(page, 'rocket-briefing');
    await pressButton(page, 'Build my rocket');
    await saveScreenshot(page, 'rocket-builder');
    await page.getByRole('slider', { name: 'Cargo weight' }).click();
    await saveScreenshot(page, 'rocket-builder-cargo');
    for (const name of [/^3/, 'Purple', 'Teddy']) await getControl(page, 'radio', name).click();
  },
);

captureScreen('rocket-result-heights', createFlightLaunch('first-orbit'), async (page) => {
  const kinds = [
    'ignition',
    'liftoff',
    'clouds',
    'thin-air',
    'separation',
    'booster-descent',
    'booster-landing',
    'orbit',
    'release',
  ] as const;
  for (const kind of kinds) await captureCue(page, kind);
  await pressButton(page, 'Next');
  await saveScreenshot(page, 'rocket-result-orbit');
  await page.getByText('Weather balloon').scrollIntoViewIfNeeded();
});

captureScreen('rocket-flight-station', createFlightLaunch('station', 'rocket-pilot'), async (page) => {
  await captureCue(page, 'burnout');
  await pressButton(page, 'Drop stage');
  await stepToCue(page, 'release');
});

captureScreen('rocket-flight-aurora', createFlightLaunch('aurora', 'rocket-pilot'), (page) =>
  stepToCue(page, 'release'),
);

captureScreen('rocket-result-overshot', createFlightLaunch('balloon'), async (page) => {
  await saveScreenshot(page, 'rocket-flight-countdown');
  await pressButton(page, 'Play');
  await page.getByLabel('Faster').click();
  await saveScreenshot(page, 'rocket-flight-playing');
  await page.getByText('Flew past the goal').waitFor({ timeout: 120_000 });
});

const ENDINGS = [
  { missionId: 'aurora', kind: 'too-heavy', name: 'too-heavy' },
  { missionId: 'clouds', kind: 'release', name: 'below-space' },
  { missionId: 'telescope', kind: 'space', name: 'space' },
  { missionId: 'moon-shot', kind: 'release', name: 'moon' },
  { missionId: 'free-flight', kind: 'release', name: 'escape' },
] as const;

for (const { missionId, kind, name } of ENDINGS) {
  captureScreen(`rocket-result-${name}`, createFlightLaunch(missionId), async (page) => {
    await captureCue(page, kind, name);
    await pressButton(page, 'Skip');
  });
}
