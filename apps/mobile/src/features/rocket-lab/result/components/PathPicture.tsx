import { colors, Pill, spacing, useLayout } from '@orbitling/ui';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { Illustration } from '../../../../components/Illustration';
import { getPolarPoint, type Point } from '../../../../platform/point.rules';
import { usePreferences } from '../../../settings/usePreferences';
import { CARGO_ASSETS } from '../../design.constants';
import { CHART_UNITS, createPathChart, type PathChart } from '../path-chart.rules';
import { formatApogee, resultMessages as messages } from '../result.messages';
import type { FlightResult } from '../result.types';

const GOAL_STROKE = { stroke: colors.foreground.success, strokeWidth: 2, strokeDasharray: '6 6' };
/** The width of the globe's picture, with its halo, in radii of its disc. */
const GLOBE_PICTURE_RADII = 2.5;
const MARKER_RADIUS = 19;
const MOON_SIZE = 56;
/** Radians along the goal's circle, so that the cargo marker does not cover the Moon. */
const MOON_ANGLE = 0.17;

/** Positions a square of `size` chart units around `center`. */
function getSquareStyle(center: Point, size: number): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * (center.x - size / 2)) / CHART_UNITS.width}%`,
    top: `${(100 * (center.y - size / 2)) / CHART_UNITS.height}%`,
    width: `${(100 * size) / CHART_UNITS.width}%`,
    aspectRatio: 1,
  };
}

function GoalOutline({ chart }: { chart: PathChart }): ReactElement | null {
  if (chart.view === 'space') {
    const { earth, goalRadius } = chart;
    return goalRadius === null ? null : (
      <Circle cx={earth.x} cy={earth.y} r={goalRadius} fill="none" {...GOAL_STROKE} />
    );
  }
  if (!chart.goalBand) return null;
  const { top, bottom } = chart.goalBand;
  return (
    <Rect
      x={-6}
      y={top}
      width={CHART_UNITS.width + 12}
      height={Math.max(6, bottom - top)}
      fill={colors.foreground.success}
      fillOpacity={0.2}
      {...GOAL_STROKE}
    />
  );
}

function GoalMoon({ chart }: { chart: PathChart }): ReactElement | null {
  if (chart.view !== 'space' || chart.goalRadius === null) return null;
  const center = getPolarPoint(chart.earth, chart.goalRadius, MOON_ANGLE);
  return <Illustration asset="objects/moon" style={getSquareStyle(center, MOON_SIZE)} />;
}

/** The flight path in gold, the goal in green and the cargo at the highest point. */
export function PathPicture({ result: { flight, mission, design } }: { result: FlightResult }): ReactElement {
  // With large text the pill would cover the path. `HeightComparison` has the same figure.
  const hasApogeePill = !useLayout().isLargeText;
  const chart = createPathChart(flight, mission.goal);
  const { highestPoint } = chart;
  const apogeeText = formatApogee(flight.apogee, usePreferences().unitSystem);
  return (
    <View accessible role="img" aria-label={messages.path(apogeeText)}>
      <Illustration asset={`rocket-lab/path-${chart.view}`} aspectRatio={CHART_UNITS.width / CHART_UNITS.height} />
      {chart.view === 'space' && (
        <Illustration
          asset="rocket-lab/globe"
          style={getSquareStyle(chart.earth, chart.earth.radius * GLOBE_PICTURE_RADII)}
        />
      )}
      <Svg viewBox={`0 0 ${CHART_UNITS.width} ${CHART_UNITS.height}`} style={StyleSheet.absoluteFill}>
        <GoalOutline chart={chart} />
        <Polyline
          points={chart.points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={colors.foreground.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={highestPoint.x}
          cy={highestPoint.y}
          r={MARKER_RADIUS}
          fill={colors.background.selected}
          stroke={colors.foreground.primary}
          strokeWidth={2.5}
        />
      </Svg>
      {mission.goal.kind === 'apogee' && <GoalMoon chart={chart} />}
      <Illustration asset={CARGO_ASSETS[design.cargoId]} style={getSquareStyle(highestPoint, 1.6 * MARKER_RADIUS)} />
      {hasApogeePill && (
        <View style={styles.apogee}>
          <Pill icon={RulerIcon} iconColor="primary" size="small" text={apogeeText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  apogee: { position: 'absolute', top: spacing.x2, right: spacing.x3 },
});
