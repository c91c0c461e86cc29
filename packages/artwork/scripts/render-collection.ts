import { renderAsync } from '@resvg/resvg-js';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createElement, type ComponentType } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { listFilePaths, OUTPUT_DIRECTORY, SOURCE_DIRECTORY } from './paths';

const WEBP_OPTIONS = { quality: 74, alphaQuality: 85, smartSubsample: true };

function toKebabCase(componentName: string): string {
  return componentName.replace(/(?<=.)(?=[A-Z])|(?<=\D)(?=\d)/g, '-').toLowerCase();
}

/** Every component exported from a `.tsx` file directly inside the collection's directory is one image. */
async function loadMarkupByName(collection: string): Promise<Map<string, string>> {
  const markupByName = new Map<string, string>();
  for (const filePath of listFilePaths(path.join(SOURCE_DIRECTORY, collection), '.tsx')) {
    const components: Record<string, ComponentType> = await import(pathToFileURL(filePath).href);
    for (const [exportName, component] of Object.entries(components)) {
      if (/^[A-Z]/.test(exportName))
        markupByName.set(toKebabCase(exportName), renderToStaticMarkup(createElement(component)));
    }
  }
  return markupByName;
}

async function writeWebp(markup: string, outputPath: string): Promise<void> {
  const image = await renderAsync(markup, { font: { loadSystemFonts: false } });
  await sharp(image.asPng()).webp(WEBP_OPTIONS).toFile(outputPath);
}

/** Renders the images whose markup changed and deletes those without a source. Returns the rendered count. */
export async function renderCollection(collection: string): Promise<number> {
  const markupByName = await loadMarkupByName(collection);
  const outputDirectory = path.join(OUTPUT_DIRECTORY, collection);
  const hashesPath = path.join(outputDirectory, 'hashes.json');
  const previousHashes: Record<string, string> = existsSync(hashesPath)
    ? JSON.parse(readFileSync(hashesPath, 'utf8'))
    : {};
  const hashes: Record<string, string> = {};
  let renderedCount = 0;

  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, markup] of markupByName) {
    const outputPath = path.join(outputDirectory, `${name}.webp`);
    hashes[name] = createHash('sha256').update(markup).update(JSON.stringify(WEBP_OPTIONS)).digest('hex').slice(0, 16);
    if (hashes[name] === previousHashes[name] && existsSync(outputPath)) continue;
    await writeWebp(markup, outputPath);
    renderedCount += 1;
  }
  for (const imagePath of listFilePaths(outputDirectory, '.webp')) {
    if (!markupByName.has(path.basename(imagePath, '.webp'))) rmSync(imagePath);
  }
  writeFileSync(hashesPath, `${JSON.stringify(hashes, null, 2)}\n`);
  return renderedCount;
}
