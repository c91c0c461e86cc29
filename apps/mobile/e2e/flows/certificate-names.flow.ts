import { expect, type Page } from '@playwright/test';
import { UNUSUAL_NAMES } from '../../dev/scenarios/learning.scenarios';
import { openApp, pressButton, test } from '../support/app';

/** The room between the certificate's borders, in its drawing units. */
const MAX_NAME_WIDTH = 960;

async function openCertificate(page: Page, profileId: string): Promise<void> {
  await openApp(page, { scenario: 'names', route: 'Certificate', params: { profileId, courseId: 'home-in-space' } });
}

/** Replaces the app with the page that it sends to the printer. */
async function showPrintPage(page: Page): Promise<void> {
  await pressButton(page, 'Print');
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  await page.goto('about:blank');
  await page.setContent(html ?? '');
}

for (const [index, name] of UNUSUAL_NAMES.entries()) {
  test(`"${name}" is whole on the certificate and on its print page`, async ({ page }) => {
    await openCertificate(page, `name-${index}`);
    const nameText = page.getByText(name, { exact: true });
    expect(await nameText.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);

    await showPrintPage(page);
    expect(await nameText.evaluate((element: SVGTextElement) => element.getComputedTextLength())).toBeLessThan(
      MAX_NAME_WIDTH,
    );
  });
}

test('a certificate prints on one sheet of A4 and of Letter', async ({ page }) => {
  await openCertificate(page, 'name-0');
  await showPrintPage(page);

  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ format, landscape: true, path: test.info().outputPath(`${format}.pdf`) });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
});
