import { AnimatedText, colors, radii, Row, Stack, StatRow } from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { usePreferences } from '../../../settings/usePreferences';
import { formatAltitude, formatFlightSpeed, formatPercent } from '../../rocket-lab.messages';
import { flightMessages as messages } from '../flight.messages';
import type { FrameProps } from './frame-props.types';

export function Telemetry({ frame }: FrameProps): ReactElement {
  const { unitSystem } = usePreferences();
  const altitudeText = useDerivedValue(() => formatAltitude(frame.get().altitude, unitSystem));
  const speedText = useDerivedValue(() => formatFlightSpeed(frame.get().speed, unitSystem));
  const fuelText = useDerivedValue(() => formatPercent(Math.round(frame.get().fuelFraction * 100)));
  const fuelStyle = useAnimatedStyle(() => ({ width: `${frame.get().fuelFraction * 100}%` }));
  const stats = [
    { label: messages.altitude, text: altitudeText },
    { label: messages.speed, text: speedText },
  ].map(({ label, text }) => ({ label, value: <AnimatedText variant="heading" label={label} text={text} /> }));

  return (
    <Stack gap="x2">
      <Row gap="x2">
        <FireIcon size={20} weight="fill" color={colors.foreground.primary} />
        <View style={styles.tank}>
          <Animated.View style={[styles.fuel, fuelStyle]} />
        </View>
        <Stack isFlexible>
          <AnimatedText variant="captionStrong" label={messages.fuel} text={fuelText} align="right" />
        </Stack>
      </Row>
      <StatRow stats={stats} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tank: {
    flex: 4,
    height: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.background.selected,
  },
  fuel: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.foreground.primary },
});
