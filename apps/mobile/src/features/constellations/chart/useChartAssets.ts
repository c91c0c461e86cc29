import { getImageSource } from '@orbitling/artwork';
import { fontSources } from '@orbitling/ui';
import { loadData, Skia, useFont, type SkFont } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { CONSTELLATIONS, getFigureAsset, STAR_NAMES } from '../catalog.rules';
import { constellationMessages as messages } from '../constellations.messages';
import BODY_ROWS from '../data/bodies.json';
import type { ChartAssets } from './chart-drawing';
import type { TextWidths } from './label-layout.rules';
import { useMilkyWayShader } from './useMilkyWayShader';

const BODIES = Object.values(BODY_ROWS);
const IMAGE_ASSETS = [
  ...CONSTELLATIONS.filter(({ hasFigure }) => hasFigure).map(getFigureAsset),
  ...BODIES.map(({ imageAsset }) => imageAsset),
];

/** Skia decodes an image when it is first drawn. The chart works without an image that fails to load. */
async function loadImages(): Promise<ChartAssets['images']> {
  const images: ChartAssets['images'] = {};
  await Promise.allSettled(
    IMAGE_ASSETS.map(async (imageAsset) => {
      images[imageAsset] = await loadData(getImageSource(imageAsset), (data) => Skia.Image.MakeImageFromEncoded(data));
    }),
  );
  return images;
}

function measureTexts(texts: string[], font: SkFont | null): TextWidths {
  if (!font) return {};
  return Object.fromEntries(
    texts.map((text) => [text, font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0)]),
  );
}

export function useChartAssets(): { assets: ChartAssets; textWidths: TextWidths } {
  const milkyWay = useMilkyWayShader();
  const nameFont = useFont(fontSources.Fredoka_600SemiBold, 14);
  const compassFont = useFont(fontSources.Fredoka_600SemiBold, 18);
  const starFont = useFont(fontSources.Lexend_400Regular, 11);
  const [images, setImages] = useState<ChartAssets['images']>({});

  useEffect(() => {
    void loadImages().then(setImages);
  }, []);

  return useMemo(
    () => ({
      assets: {
        milkyWay,
        images,
        fonts: { constellation: nameFont, body: nameFont, star: starFont, compass: compassFont },
      },
      textWidths: {
        ...measureTexts([...STAR_NAMES.values()], starFont),
        ...measureTexts(
          [...CONSTELLATIONS, ...BODIES].map(({ name }) => name),
          nameFont,
        ),
        ...measureTexts(messages.compassPoints, compassFont),
      },
    }),
    [compassFont, images, milkyWay, nameFont, starFont],
  );
}
