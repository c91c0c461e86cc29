import { spacing, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicQuestion } from '../protocol/game-message.schema';
import { AnswerTile } from './AnswerTile';

const GRID_ROWS = [
  [0, 1],
  [2, 3],
];
const LIST_ROWS = [[0], [1], [2], [3]];

type AnswerGridProps = {
  question: PublicQuestion;
  /** The index of the choice that is being read aloud, or -1. */
  spokenIndex: number;
  onAnswer?: (choiceIndex: number) => void;
};

/** Four answers that fill the height that a `Screen` has left. */
export function AnswerGrid({ question, spokenIndex, onAnswer }: AnswerGridProps): ReactElement {
  const { isLargeText, isLandscape } = useLayout();
  return (
    <View style={styles.grid}>
      {(isLargeText && !isLandscape ? LIST_ROWS : GRID_ROWS).map((choiceIndexes, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {choiceIndexes.map((choiceIndex) => (
            <Stack key={choiceIndex} isFlexible>
              <AnswerTile
                question={question}
                choiceIndex={choiceIndex}
                isSpoken={choiceIndex === spokenIndex}
                onAnswer={onAnswer}
              />
            </Stack>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, margin: -spacing.x1 },
  row: { flexGrow: 1, flexDirection: 'row' },
});
