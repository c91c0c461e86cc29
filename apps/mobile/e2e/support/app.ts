import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { FakeOptions } from '../../dev/options';
import type { Settings } from '../../src/features/settings/settings.repository';

export type DeviceOptions = { safeAreaInsets: { top: number; bottom: number }; textSize: Settings['textSize'] };

export type Launch = Partial<FakeOptions> & {
  scenario?: string;
  /** A local time, such as `2027-01-08T10:00`. */
  date?: string;
  seed?: string;
  device?: string;
  route?: string;
  params?: object;
  view?: 'menu' | 'gallery' | 'crash';
};

// react-native-svg passes this attribute to React DOM for react-native-circular-progress, in development builds only.
const IGNORED_ERROR = /Invalid DOM property.*transform-origin/;

/** Fails a test that logs a console error or throws in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors.filter((error) => !IGNORED_ERROR.test(error))).toEqual([]);
  },
});

export function getDeviceOptions(): DeviceOptions {
  return { safeAreaInsets: { top: 0, bottom: 0 }, textSize: 'standard', ...test.info().project.use };
}

export async function openApp(page: Page, { params, ...launch }: Launch = {}): Promise<void> {
  const { textSize } = getDeviceOptions();
  const query = new URLSearchParams({ scenario: 'new', date: '2027-01-08T10:00', seed: 'e2e', textSize, ...launch });
  if (params) query.set('params', JSON.stringify(params));
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor();
}

/** `name` is the control's whole label, or one whole line of its text. */
export function getControl(page: Page, role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
  const line = page.getByText(name, { exact: true });
  return page.getByRole(role, { name, exact: true }).or(page.getByRole(role).filter({ has: line }));
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return getControl(page, 'button', name);
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function passParentGate(page: Page): Promise<void> {
  const factors = (await page.getByText(/^\d+ × \d+$/).innerText()).split(' × ').map(Number);
  const field = page.getByRole('textbox', { name: 'Answer' });
  await field.fill(String(factors.reduce((product, factor) => product * factor)));
  await field.press('Enter');
}

/** Changes a fake's state through the dev menu while the app keeps running. */
export async function setFakeOption<Name extends keyof FakeOptions>(
  page: Page,
  name: Name,
  value: FakeOptions[Name],
): Promise<void> {
  await page.keyboard.press('F2');
  await page.getByRole('group', { name, exact: true }).getByRole('checkbox', { name: value, exact: true }).click();
  await pressButton(page, 'Back to the app');
}
