import { fontSources } from '@orbitling/ui';
import { useFont, type SkFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { measureTextWidth } from '../../../components/scene/text-metrics';
import { useSceneImages, type SceneImages } from '../../../components/scene/useSceneImages';
import { COMPASS_POINTS } from '../../observer-location/observer-location.messages';
import { CONSTELLATIONS, getFigureAsset, STAR_NAMES } from '../catalog.rules';
import BODY_ROWS from '../data/bodies.json';
import { createFigurePaint, type ChartAssets } from './chart-drawing';
import type { TextWidths } from './label-layout.rules';
import { useMilkyWayShader } from './useMilkyWayShader';

const BODIES = Object.values(BODY_ROWS);
const FIGURE_ASSETS = CONSTELLATIONS.filter(({ hasFigure }) => hasFigure).map(getFigureAsset);
const IMAGE_ASSETS = [...FIGURE_ASSETS, ...BODIES.map(({ imageAsset }) => imageAsset)];

function createFigurePaints(images: SceneImages): ChartAssets['figurePaints'] {
  return Object.fromEntries(FIGURE_ASSETS.map((asset) => [asset, images[asset] && createFigurePaint(images[asset])]));
}

function measureTexts(texts: string[], font: SkFont | null): TextWidths {
  if (!font) return {};
  return Object.fromEntries(texts.map((text) => [text, measureTextWidth(text, font)]));
}

export function useChartAssets(labelScale: number): { assets: ChartAssets; textWidths: TextWidths } {
  const milkyWay = useMilkyWayShader();
  const nameFont = useFont(fontSources.Fredoka_600SemiBold, 14 * labelScale);
  const compassFont = useFont(fontSources.Fredoka_600SemiBold, 18 * labelScale);
  const starFont = useFont(fontSources.Lexend_400Regular, 11 * labelScale);
  const images = useSceneImages(IMAGE_ASSETS);
  const figurePaints = useMemo(() => createFigurePaints(images), [images]);

  return useMemo(
    () => ({
      assets: {
        milkyWay,
        images,
        figurePaints,
        fonts: { constellation: nameFont, body: nameFont, star: starFont, compass: compassFont },
      },
      textWidths: {
        ...measureTexts([...STAR_NAMES.values()], starFont),
        ...measureTexts(
          [...CONSTELLATIONS, ...BODIES].map(({ name }) => name),
          nameFont,
        ),
        ...measureTexts(COMPASS_POINTS, compassFont),
      },
    }),
    [compassFont, figurePaints, images, milkyWay, nameFont, starFont],
  );
}
