import { getImageSource } from '@orbitling/artwork';
import type { PublicQuestion } from '../protocol/game-message.schema';

function isBundledImage(imageAsset: string): boolean {
  try {
    getImageSource(imageAsset);
    return true;
  } catch {
    return false;
  }
}

/** A host on a later release can name pictures that this release does not have. The question's text still works. */
export function omitUnknownImages({ imageAsset, choiceImageAssets, ...text }: PublicQuestion): PublicQuestion {
  return {
    ...text,
    imageAsset: imageAsset !== undefined && isBundledImage(imageAsset) ? imageAsset : undefined,
    choiceImageAssets: choiceImageAssets?.every(isBundledImage) ? choiceImageAssets : undefined,
  };
}
