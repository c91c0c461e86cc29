import { AnimatedText, colors, radii, Row, sizes, spacing, Stack, StatRow, Text, useLayout } from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { usePreferences } from '../../../settings/usePreferences';
import { formatAltitude, formatFlightSpeed, formatPercent } from '../../rocket-lab.messages';
import { flightMessages as messages } from '../flight.messages';
import type { FrameProps } from './frame-props.types';

/** The width of "100%" at the default font scale, in points. */
const FUEL_TEXT_WIDTH = 40;

type Reading = { label: string; text: DerivedValue<string> };

/** With large text each reading takes one line, because tiles would not fit the panel. */
function Readings({ readings }: { readings: readonly Reading[] }): ReactElement {
  if (!useLayout().isLargeText) {
    const stats = readings.map((reading) => ({
      label: reading.label,
      value: <AnimatedText variant="heading" {...reading} />,
    }));
    return <StatRow stats={stats} />;
  }
  return (
    <>
      {readings.map((reading) => (
        <Row key={reading.label} gap="x2">
          <Text variant="caption" color="muted">
            {reading.label}
          </Text>
          <Stack isFlexible>
            <AnimatedText variant="captionStrong" align="right" {...reading} />
          </Stack>
        </Row>
      ))}
    </>
  );
}

export function Telemetry({ frame }: FrameProps): ReactElement {
  const { unitSystem } = usePreferences();
  const fuelTextStyle = { width: FUEL_TEXT_WIDTH * useLayout().fontScale };
  const altitudeText = useDerivedValue(() => formatAltitude(frame.get().altitude, unitSystem));
  const speedText = useDerivedValue(() => formatFlightSpeed(frame.get().speed, unitSystem));
  const fuelText = useDerivedValue(() => formatPercent(Math.round(frame.get().fuelFraction * 100)));
  const fuelStyle = useAnimatedStyle(() => ({ width: `${frame.get().fuelFraction * 100}%` }));
  const readings = [
    { label: messages.altitude, text: altitudeText },
    { label: messages.speed, text: speedText },
  ];

  return (
    <Stack gap="x2" style={styles.telemetry}>
      <Row gap="x2">
        <FireIcon size={20} weight="fill" color={colors.foreground.primary} />
        <View style={styles.tank}>
          <Animated.View style={[styles.fuel, fuelStyle]} />
        </View>
        <AnimatedText
          variant="captionStrong"
          label={messages.fuel}
          text={fuelText}
          align="right"
          style={fuelTextStyle}
        />
      </Row>
      <Readings readings={readings} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  telemetry: { alignSelf: 'center', width: '100%', maxWidth: sizes.column - 2 * spacing.screenEdge },
  tank: {
    flex: 1,
    height: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.background.selected,
  },
  fuel: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.foreground.primary },
});
