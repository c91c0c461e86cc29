import { Fill, LinearGradient, Picture } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { interpolate, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { recordPicture } from '../../../components/scene/picture-recording';
import { STARS } from '../../constellations/catalog.rules';
import { layOutStars, type ShowerView } from '../shower-sky.rules';
import { createStarLayers, getConstellationSegments } from '../shower-stars.rules';
import { drawStars } from '../star-drawing';

const STAR_LAYERS = createStarLayers(STARS);
const NIGHT_COLORS = ['#090B2B', '#171C63', '#33459F'];
const TWILIGHT_COLORS = ['#3B5BC4', '#9A8BDB', '#FFC48A'];
/** The Sun's altitudes between which twilight fades in, in degrees. */
const TWILIGHT_ALTITUDES = [-17, -3];

type NightSkyProps = { view: DerivedValue<ShowerView>; horizonY: number; constellationId: string };

/** The real stars, with lines on the constellation that holds the radiant. */
export function NightSky({ view, horizonY, constellationId }: NightSkyProps): ReactElement {
  const segmentEnds = useMemo(() => getConstellationSegments(constellationId), [constellationId]);
  const twilightOpacity = useDerivedValue(() =>
    interpolate(view.get().sunAltitude, TWILIGHT_ALTITUDES, [0, 1], 'clamp'),
  );
  // Skia reads every animated prop again whenever a streak moves, and a picture is cheaper to read than its points.
  const starPicture = useDerivedValue(() => {
    const layout = layOutStars(STAR_LAYERS, segmentEnds, view.get());
    return recordPicture((canvas) => drawStars(canvas, layout, 1 - twilightOpacity.get()));
  });
  const gradientLine = { start: { x: 0, y: 0 }, end: { x: 0, y: horizonY } };

  return (
    <>
      <Fill>
        <LinearGradient {...gradientLine} colors={NIGHT_COLORS} />
      </Fill>
      <Fill opacity={twilightOpacity}>
        <LinearGradient {...gradientLine} colors={TWILIGHT_COLORS} />
      </Fill>
      <Picture picture={starPicture} />
    </>
  );
}
