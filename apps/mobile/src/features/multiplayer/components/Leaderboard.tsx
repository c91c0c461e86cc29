import {
  colors,
  durationsMs,
  Grid,
  radii,
  Row,
  Stack,
  useAnnouncement,
  useEasedValue,
  useIsReducedMotion,
  useLayout,
} from '@orbitling/ui';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { RocketIcon } from 'phosphor-react-native/src/icons/Rocket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { Standing } from '../protocol/game-message.schema';
import { isWinner } from '../scoring.rules';
import { useFeedbackEffect } from '../useFeedbackEffect';
import { useStageFontSize, useStageScale } from '../useStageScale';
import { StageText } from './StageText';
import { StandingRow } from './StandingRow';

const RACE_DURATION_MS = 3 * durationsMs.emphasis;
const MAX_LANDSCAPE_ROW_COUNT = 5;
const DELTA_FONT = { size: 14 };
/** The width of the streak icon and "+1,000", in font sizes. All tracks then have the same length. */
const DELTA_WIDTH_RATIO = 4.6;

/** A rocket that flies from the player's previous score to the new one. The track ends at `topScore`. */
function ScoreTrack({ standing, topScore }: { standing: Standing; topScore: number }): ReactElement {
  const { score, lastPoints, streak } = standing;
  const scale = useStageScale();
  const color = colors.foreground[isWinner(standing) ? 'primary' : 'information'];
  const initialScore = useIsReducedMotion() ? score : score - lastPoints;
  const fraction = useEasedValue(score / topScore, {
    initialValue: initialScore / topScore,
    durationMs: RACE_DURATION_MS,
  });
  const trailStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  const deltaWidth = useStageFontSize(DELTA_FONT) * DELTA_WIDTH_RATIO;
  const iconSize = 20 * scale;
  return (
    <Row gap="x1">
      <View style={[styles.track, { paddingRight: iconSize }]}>
        <Animated.View style={[styles.trail, { height: 6 * scale, backgroundColor: color }, trailStyle]} />
        <View style={styles.rocket}>
          <RocketIcon size={iconSize} weight="fill" color={colors.foreground.reading} />
        </View>
      </View>
      <Row gap="x0_5" justify="flex-end" style={{ minWidth: deltaWidth }}>
        {streak > 1 && (
          <View role="img" aria-label={messages.streak(streak)}>
            <FireIcon size={15 * scale} weight="fill" color={colors.foreground.streak} />
          </View>
        )}
        {lastPoints > 0 && (
          <StageText {...DELTA_FONT} color="success">
            {messages.pointsDelta(lastPoints)}
          </StageText>
        )}
      </Row>
    </Row>
  );
}

export function Leaderboard({ standings }: { standings: readonly Standing[] }): ReactElement {
  const { isWide, isLandscape } = useLayout();
  const topScore = Math.max(1, ...standings.map(({ score }) => score));
  const rowCount =
    isLandscape && standings.length > MAX_LANDSCAPE_ROW_COUNT ? Math.ceil(standings.length / 2) : standings.length;
  const columns = [standings.slice(0, rowCount), standings.slice(rowCount)].filter((column) => column.length > 0);
  useFeedbackEffect('launch');
  useAnnouncement(messages.leaderboard);
  return (
    <Stack style={isWide && styles.centered}>
      <StageText role="heading" size={28} align="center">
        {messages.leaderboard}
      </StageText>
      <Grid columnCount={columns.length}>
        {columns.map((column, columnIndex) => (
          <Stack key={columnIndex} gap="x2">
            {column.map((standing) => (
              <StandingRow key={standing.id} standing={standing}>
                <ScoreTrack standing={standing} topScore={topScore} />
              </StandingRow>
            ))}
          </Stack>
        ))}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  trail: { borderRadius: radii.pill },
  rocket: { transform: [{ rotate: '90deg' }] },
});
