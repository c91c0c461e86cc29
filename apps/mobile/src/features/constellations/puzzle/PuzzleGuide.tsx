import { colors, ProgressBar, radii, Row, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConstellationPicture } from '../components/ConstellationPicture';
import { puzzleMessages as messages } from '../constellations.messages';
import type { Constellation } from '../constellations.types';
import type { PuzzleState } from './puzzle.rules';

/** In points at the default font scale. With less room the instruction moves under the pattern. */
const MIN_INSTRUCTION_WIDTH = 140;

function usePatternSize(): number {
  const { isCompact, isWide, isLandscape } = useLayout();
  if (isWide) return isLandscape ? 360 : 240;
  return isCompact ? 96 : 132;
}

type PuzzleGuideProps = { constellation: Constellation; state: PuzzleState; progressText: string };

/** The pattern to copy, with the joined lines marked, and what to do next. */
export function PuzzleGuide({ constellation, state, progressText }: PuzzleGuideProps): ReactElement {
  const { isCompact, fontScale } = useLayout();
  const patternSize = usePatternSize();
  return (
    <Row gap="x4" isWrapping>
      <View style={styles.pattern}>
        <ConstellationPicture constellation={constellation} size={patternSize} highlightedLines={state.joinedLines} />
      </View>
      <Stack isFlexible style={{ minWidth: MIN_INSTRUCTION_WIDTH * fontScale }}>
        <Text variant={isCompact ? 'caption' : 'body'} color={state.hasMissed ? 'primary' : 'reading'}>
          {state.hasMissed ? messages.miss : messages.instruction}
        </Text>
        <ProgressBar fraction={state.joinedLines.length / constellation.lines.length} label={progressText} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  pattern: { borderRadius: radii.button, backgroundColor: colors.background.page },
});
