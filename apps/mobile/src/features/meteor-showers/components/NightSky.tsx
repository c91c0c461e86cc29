import { colors } from '@orbitling/ui';
import { Fill, Group, LinearGradient, Points } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { interpolate, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { projectDirection } from '../../../components/scene/sky-projection.rules';
import { StarPoints } from '../../../components/scene/StarPoints';
import { projectVisibleStars, type ShowerView } from '../shower-sky.rules';
import { getConstellationSegments, STAR_LAYERS, type StarLayer } from '../shower-stars.rules';

const NIGHT_COLORS = ['#090B2B', '#171C63', '#33459F'];
const TWILIGHT_COLORS = ['#3B5BC4', '#9A8BDB', '#FFC48A'];
/** The Sun's altitudes between which twilight fades in, in degrees. */
const TWILIGHT_ALTITUDES = [-17, -3];

function Stars({ layer, view }: { layer: StarLayer; view: DerivedValue<ShowerView> }): ReactElement {
  const { directions, diameter, opacity } = layer;
  const points = useDerivedValue(() => projectVisibleStars(directions, view.get()));
  return <StarPoints points={points} diameter={diameter} color={colors.foreground.default} opacity={opacity} />;
}

type NightSkyProps = { view: DerivedValue<ShowerView>; horizonY: number; constellationId: string };

/** The real stars, with lines on the constellation that holds the radiant. */
export function NightSky({ view, horizonY, constellationId }: NightSkyProps): ReactElement {
  const segmentEnds = useMemo(() => getConstellationSegments(constellationId), [constellationId]);
  const linePoints = useDerivedValue(() => segmentEnds.map((direction) => projectDirection(direction, view.get())));
  const twilightOpacity = useDerivedValue(() =>
    interpolate(view.get().sunAltitude, TWILIGHT_ALTITUDES, [0, 1], 'clamp'),
  );
  const starOpacity = useDerivedValue(() => 1 - twilightOpacity.get());
  const gradientLine = { start: { x: 0, y: 0 }, end: { x: 0, y: horizonY } };

  return (
    <>
      <Fill>
        <LinearGradient {...gradientLine} colors={NIGHT_COLORS} />
      </Fill>
      <Fill opacity={twilightOpacity}>
        <LinearGradient {...gradientLine} colors={TWILIGHT_COLORS} />
      </Fill>
      <Group opacity={starOpacity}>
        <Points
          points={linePoints}
          mode="lines"
          style="stroke"
          strokeWidth={1.5}
          color={colors.foreground.information}
          opacity={0.7}
        />
        {STAR_LAYERS.map((layer) => (
          <Stars key={layer.diameter} layer={layer} view={view} />
        ))}
      </Group>
    </>
  );
}
