import { renderAsync } from '@resvg/resvg-js';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { AdaptiveIcon, AppIcon, MonochromeIcon, NotificationIcon, Splash } from '../src/brand/icons';

const ASSET_DIRECTORY = path.join(__dirname, '../../../apps/mobile/assets');

const BRAND_IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', component: AppIcon, isOpaque: true },
  { fileName: 'adaptive-icon.png', component: AdaptiveIcon },
  { fileName: 'monochrome-icon.png', component: MonochromeIcon },
  { fileName: 'notification-icon.png', component: NotificationIcon },
  { fileName: 'splash.png', component: Splash },
];

/** Writes the app's icons and splash image. Returns the rendered count. */
export async function renderBrand(): Promise<number> {
  mkdirSync(ASSET_DIRECTORY, { recursive: true });
  for (const { fileName, component, isOpaque } of BRAND_IMAGES) {
    const markup = renderToStaticMarkup(createElement(component));
    const rendered = await renderAsync(markup, { font: { loadSystemFonts: false } });
    const image = sharp(rendered.asPng());
    if (isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
  }
  return BRAND_IMAGES.length;
}
