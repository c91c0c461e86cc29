import { pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';
import { openListedObject, slideZoom } from '../support/universe-scale-steps';

const SLIDER_FRACTIONS = {
  smallest: 0,
  'inside-atom': 0.11,
  microscope: 0.3,
  planets: 0.54,
  galaxies: 0.818,
  distances: 0.655,
  largest: 1,
};

captureScreen('scale-tall-object', { route: 'UniverseScale' }, async (page) => {
  for (const [name, fraction] of Object.entries(SLIDER_FRACTIONS)) {
    await slideZoom(page, fraction);
    await saveScreenshot(page, `scale-${name}`);
  }
  await openListedObject(page, 'Moons and planets', 'Saturn');
  await saveScreenshot(page, 'scale-object');
  await openListedObject(page, 'Viruses and light', 'Phage');
});

captureScreen('scale-list-region', { route: 'UniverseScale', hasMotion: true }, async (page) => {
  await page.getByRole('img', { name: /true sizes/ }).waitFor();
  await saveScreenshot(page, 'scale-start');
  await pressButton(page, 'Next bigger thing');
  await pressButton(page, 'Show as a list');
  await saveScreenshot(page, 'scale-list');
  await pressButton(page, 'All around you');
});
