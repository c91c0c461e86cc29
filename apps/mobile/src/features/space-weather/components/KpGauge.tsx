import { colors, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getPolarPoint, type Point } from '../../../platform/point.rules';
import { formatQuantity } from '../../settings/units.rules';
import { getStormLevel } from '../kp.rules';
import { MAX_KP, STORM_COLORS, WHOLE_KPS } from '../space-weather.constants';
import { spaceWeatherMessages as messages } from '../space-weather.messages';

/** Lengths are in points at the default font scale. The gauge grows with its text. */
const WIDTH = 116;
const HEIGHT = 96;
const CENTER = { x: WIDTH / 2, y: WIDTH / 2 };
const ARC_RADIUS = 47;
const READOUT_TOP = 34;
const DEGREES_PER_KP = 25;
/** Half of a segment's length, in Kp. The rest is the gap between two segments. */
const SEGMENT_REACH = 0.44;

function getArcPoint(kp: number): Point {
  return getPolarPoint(CENTER, ARC_RADIUS, ((kp - MAX_KP / 2) * DEGREES_PER_KP - 90) * RADIANS_PER_DEGREE);
}

function getSegmentPath(kp: number): string {
  const start = getArcPoint(kp - SEGMENT_REACH);
  const end = getArcPoint(kp + SEGMENT_REACH);
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

export function KpGauge({ kp }: { kp: number }): ReactElement {
  const { fontScale } = useLayout();
  const { x, y } = getArcPoint(kp);
  return (
    <View accessible role="img" aria-label={messages.gauge(kp)}>
      <Svg width={WIDTH * fontScale} height={HEIGHT * fontScale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} fill="none">
        {WHOLE_KPS.map((wholeKp) => (
          <Path
            key={wholeKp}
            d={getSegmentPath(wholeKp)}
            stroke={colors.foreground[STORM_COLORS[getStormLevel(wholeKp)]]}
            strokeWidth={12}
          />
        ))}
        <Circle cx={x} cy={y} r={9} fill={colors.foreground.default} stroke={colors.background.card} strokeWidth={3} />
      </Svg>
      <View style={[styles.readout, { top: READOUT_TOP * fontScale }]}>
        <Text variant="display">{formatQuantity(kp)}</Text>
        <Text variant="caption" color="muted">
          {messages.kp}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', alignItems: 'center', width: '100%' },
});
