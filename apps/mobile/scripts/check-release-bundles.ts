// Fails when the output of `npm run build` contains development code or exceeds its size budget.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const BYTECODE_BUDGET_MB = 8;
const ASSET_BUDGET_MB = 30;
const ENTRY_POINT = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE = /\/apps\/mobile\/(dev|test|e2e|bench)\//;

type PlatformOutput = { bundle: string; assets: { path: string }[] };

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getSizeMb(relativePaths: string[]): number {
  return [...new Set(relativePaths)].reduce(
    (sum, relativePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1e6,
    0,
  );
}

function checkPlatform(platform: string, { bundle, assets }: PlatformOutput): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => source.endsWith(ENTRY_POINT)))
    throw new Error(`The ${platform} source map does not list ${ENTRY_POINT}`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);

  const bytecodeMb = getSizeMb([bundle]);
  const assetsMb = getSizeMb(assets.map((asset) => asset.path));
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} of ${BYTECODE_BUDGET_MB} MB, assets ${assetsMb.toFixed(2)} of ${ASSET_BUDGET_MB} MB`,
  );
  if (bytecodeMb > BYTECODE_BUDGET_MB || assetsMb > ASSET_BUDGET_MB)
    throw new Error(`The ${platform} release exceeds its size budget`);
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<'ios' | 'android', PlatformOutput> }>('metadata.json');
checkPlatform('ios', fileMetadata.ios);
checkPlatform('android', fileMetadata.android);
