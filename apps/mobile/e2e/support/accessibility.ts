import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider']
  .map((role) => `[role=${role}]`)
  .join();

/** Serious and critical axe violations, and controls that are too small to tap. */
export async function findAccessibilityProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  return page.evaluate(
    async ({ selector, minimumSize }) => {
      const { violations } = await axe.run({ resultTypes: ['violations'], iframes: false });
      const axeProblems = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
      const smallTargets = [...document.querySelectorAll<HTMLElement>(selector)]
        .filter(
          (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
        )
        .map((control) => `target-size: ${control.ariaLabel ?? control.innerText}`);
      return [...axeProblems, ...smallTargets];
    },
    { selector: CONTROL_SELECTOR, minimumSize: MIN_TARGET_SIZE },
  );
}
