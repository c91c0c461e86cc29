import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { passParentGate, pressButton } from '../support/app';
import { captureScreen, saveScreenshot } from '../support/capture-screen';

async function chooseFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

captureScreen('classroom', { scenario: 'classroom', route: 'Classroom' });
captureScreen('classroom-empty', { scenario: 'empty', route: 'Classroom' });
captureScreen('report-new-learner', { route: 'LearnerReport', params: { profileId: 'mia' } });

captureScreen(
  'report-activity',
  { scenario: 'week', route: 'LearnerReport', params: { profileId: 'mia' } },
  async (page) => {
    await saveScreenshot(page, 'report');
    await page.getByText('Recent activity').scrollIntoViewIfNeeded();
  },
);

captureScreen('backup-restored', { scenario: 'week', route: 'Backup' }, async (page) => {
  await saveScreenshot(page, 'backup');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save a backup');
  await passParentGate(page);
  const backup = readFileSync(await (await download).path());

  await chooseFile(page, 'Restore from a backup', backup.subarray(0, 500));
  await saveScreenshot(page, 'backup-damaged');
  await chooseFile(page, 'Choose another file', backup);
  await saveScreenshot(page, 'backup-preview');
  await pressButton(page, 'Add 2 profiles');
});

captureScreen('backup-saving', { scenario: 'classroom', route: 'Backup' }, async (page) => {
  // A batch waits for a timer, so a minimum delay makes this small backup take as long as a large one.
  await page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, { setTimeout: (run: () => void, delayMs = 0) => startTimer(run, Math.max(delayMs, 100)) });
  });
  await pressButton(page, 'Save a backup');
  await passParentGate(page);
  await page.getByText(/of \d+ profiles ready/).waitFor();
});
