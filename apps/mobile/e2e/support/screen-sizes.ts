import type { PlaywrightTestOptions } from '@playwright/test';
import type { DeviceOptions } from './app';

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };
const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } };
const TABLET = { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 20 } };

/** Each is a Playwright project and a directory of `screenshots/`. */
export const SCREEN_SIZES: Record<string, Partial<PlaywrightTestOptions & DeviceOptions>> = {
  small: SMALL_PHONE,
  phone: { ...PHONE, deviceScaleFactor: 1.5 },
  tablet: TABLET,
  'tablet-upright': { ...TABLET, viewport: { width: 820, height: 1180 } },
  'small-200': { ...SMALL_PHONE, textSize: 'largest' },
  'phone-200': { ...PHONE, textSize: 'largest' },
  'tablet-200': { ...TABLET, textSize: 'largest' },
};
