import { colors } from '@orbitling/ui';
import { Circle, type SkFont } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { ORIGIN, type Point } from '../../../platform/point.rules';
import type { MapLayout } from './map-layout.rules';
import { MapLabel } from './MapLabel';
import type { Journey } from './probe-map.types';
import { PinBadge } from './ProbePin';

type LayoutProps = { layout: DerivedValue<MapLayout>; font: SkFont | null };

function StopLabel({ title, layout, font }: LayoutProps & { title: string }): ReactElement {
  const box = useDerivedValue(() => {
    const { journeyPin } = layout.get();
    return journeyPin?.name === title ? journeyPin.label : null;
  });
  return <MapLabel text={title} box={box} font={font} isSelected />;
}

/** The selected probe, named after the stop that it is passing. */
export function JourneyPin({ journey, layout, font }: LayoutProps & { journey: Journey }): ReactElement {
  const anchor = useDerivedValue(() => layout.get().journeyPin?.anchor ?? ORIGIN);
  const badge = useDerivedValue((): Point => layout.get().journeyPin ?? ORIGIN);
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
        <StopLabel key={title} title={title} layout={layout} font={font} />
      ))}
    </>
  );
}
