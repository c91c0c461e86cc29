import { readdirSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.join(__dirname, '..');

export const SOURCE_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'src/illustrations');
export const OUTPUT_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'images');
export const CONTACT_SHEET_DIRECTORY = path.join(PACKAGE_DIRECTORY, '../../screenshots/artwork');

export function listSubdirectories(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function listFilePaths(directory: string, extension: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}
