import { colors } from '@orbitling/ui';
import { Circle, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Box } from '../../../components/scene/box.rules';
import { ORIGIN, type Point } from '../../../platform/point.rules';
import { findNearbyStop } from './journey.rules';
import { toScenePoint, type MapLayout } from './map-layout.rules';
import { MapLabel } from './MapLabel';
import { getStopLabelCenter, PIN_LENGTH } from './placement.rules';
import type { Journey, JourneyFrame } from './probe-map.types';
import { PinBadge } from './ProbePin';

type StopLabelProps = {
  title: string;
  shownTitle: DerivedValue<string | undefined>;
  badge: DerivedValue<Point>;
  bounds: Box;
  font: SkFont | null;
};

function StopLabel({ title, shownTitle, badge, bounds, font }: StopLabelProps): ReactElement {
  const center = useDerivedValue(() =>
    shownTitle.get() === title ? getStopLabelCenter(bounds, title, badge.get()) : null,
  );
  return <MapLabel text={title} center={center} font={font} isSelected />;
}

type JourneyPinProps = Pick<StopLabelProps, 'bounds' | 'font'> & {
  journey: Journey;
  layout: DerivedValue<MapLayout>;
  frame: DerivedValue<JourneyFrame | null>;
  position: DerivedValue<number>;
};

/** The probe, named after the stop that it is passing. Its badge stays on one side, so that a replay is steady. */
export function JourneyPin({ journey, layout, frame, position, bounds, font }: JourneyPinProps): ReactElement {
  const anchor = useDerivedValue(() => toScenePoint(frame.get() ?? ORIGIN, layout.get().sun, layout.get().scale));
  const badge = useDerivedValue(() => ({ x: anchor.get().x + PIN_LENGTH, y: anchor.get().y }));
  const shownTitle = useDerivedValue(() => findNearbyStop(journey, position.get())?.title);
  return (
    <>
      <Circle c={anchor} r={4.5} color={colors.foreground.primary} />
      <PinBadge
        imageAsset={journey.probe.imageAsset}
        anchor={anchor}
        center={badge}
        color={colors.foreground.primary}
      />
      {journey.stops.map(({ title }) => (
        <StopLabel key={title} title={title} shownTitle={shownTitle} badge={badge} bounds={bounds} font={font} />
      ))}
    </>
  );
}
