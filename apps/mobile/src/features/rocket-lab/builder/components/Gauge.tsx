import { colors, radii, Row, spacing, Text, useLayout } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useSmoothedValue } from '../../../../components/scene/useSmoothedValue';
import { getGaugeZone, type GaugeScale } from '../gauge.rules';

/** Points on a phone. A tablet multiplies them by `TABLET_ZOOM`. */
const DIAL_SIZE = 76;
const CENTER = DIAL_SIZE / 2;
const ARC_WIDTH = 10;
const ARC_RADIUS = CENTER - ARC_WIDTH / 2;
const HUB_SIZE = 26;
const DIAL_HEIGHT = CENTER + HUB_SIZE / 2;
const TABLET_ZOOM = 1.7;

type GaugeProps = { label: string; description: string; icon: Icon; value: DerivedValue<number>; scale: GaugeScale };

/** The fractions run from 0 at the left end of the dial to 1 at the right. */
function getArcPath(startFraction: number, endFraction: number): string {
  const [start, end] = [startFraction, endFraction].map((fraction) => {
    const angle = Math.PI * Math.min(fraction, 1);
    return `${CENTER - ARC_RADIUS * Math.cos(angle)} ${CENTER - ARC_RADIUS * Math.sin(angle)}`;
  });
  return `M${start}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end}`;
}

/** A dial whose hub is a check while the needle is in the green zone, and a cross outside it. */
export function Gauge({ label, description, icon: GaugeIcon, value, scale }: GaugeProps): ReactElement {
  const { goodMinimum, goodMaximum, maximum } = scale;
  const { isWide, isStacked } = useLayout();
  const zoom = isWide ? TABLET_ZOOM : 1;
  const dialSize = { width: DIAL_SIZE * zoom, height: DIAL_HEIGHT * zoom };
  const needleValue = useSmoothedValue(value);
  const isGood = useDerivedValue(() => getGaugeZone(value.get(), scale) === 'good');
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${180 * Math.min(needleValue.get() / maximum, 1) - 90}deg` }],
  }));
  const checkStyle = useAnimatedStyle(() => ({ opacity: isGood.get() ? 1 : 0 }));

  return (
    <View accessible role="img" aria-label={description} style={styles.gauge}>
      <View style={dialSize}>
        <Svg {...dialSize} viewBox={`0 0 ${DIAL_SIZE} ${DIAL_HEIGHT}`} fill="none" strokeWidth={ARC_WIDTH}>
          <Path d={getArcPath(0, 1)} stroke={colors.foreground.error} />
          <Path d={getArcPath(goodMinimum / maximum, goodMaximum / maximum)} stroke={colors.foreground.success} />
        </Svg>
        <Animated.View style={[styles.needleFrame, needleStyle]}>
          <View style={styles.needle} />
        </Animated.View>
        <View style={styles.hub}>
          <XCircleIcon size={HUB_SIZE * zoom} weight="fill" color={colors.foreground.error} />
        </View>
        <Animated.View style={[styles.hub, checkStyle]}>
          <CheckCircleIcon size={HUB_SIZE * zoom} weight="fill" color={colors.foreground.success} />
        </Animated.View>
      </View>
      <Row gap="x1">
        {!isStacked && <GaugeIcon size={16 * zoom} weight="fill" color={colors.foreground.primary} />}
        <Text variant={isWide ? 'heading' : 'captionStrong'}>{label}</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    alignItems: 'center',
    padding: spacing.x2,
    borderRadius: radii.button,
    backgroundColor: colors.background.label,
  },
  needleFrame: { position: 'absolute', alignItems: 'center', width: '100%', aspectRatio: 1 },
  needle: {
    width: '8%',
    height: '50%',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.background.page,
    backgroundColor: colors.foreground.default,
  },
  hub: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background.page,
  },
});
