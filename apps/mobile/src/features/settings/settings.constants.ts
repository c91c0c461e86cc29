import type { Settings } from './settings.repository';

export const FONT_SCALES: Record<Settings['textSize'], number> = { standard: 1, large: 1.5, largest: 2 };
