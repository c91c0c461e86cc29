import {
  colors,
  Grid,
  PressableSurface,
  ProgressBar,
  radii,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
  useLayout,
} from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useTileColumnCount } from '../../../components/useTileColumnCount';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { ConstellationPicture } from '../components/ConstellationPicture';
import { NightModeFilter } from '../components/NightMode';
import { puzzleMessages as messages } from '../constellations.messages';
import type { Constellation } from '../constellations.types';
import { PUZZLES } from './puzzle.rules';
import { useSolvedPuzzleIds } from './useSolvedPuzzleIds';

function usePictureSize(): number {
  const { isCompact, isLargeText } = useLayout();
  if (isLargeText) return 180;
  return isCompact ? 116 : 138;
}

function PuzzleTile({ constellation, isSolved }: { constellation: Constellation; isSolved: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const pictureSize = usePictureSize();
  return (
    <PressableSurface
      onPress={() => navigation.navigate('StarPuzzle', { constellationId: constellation.id })}
      style={styles.tile}
    >
      <View style={styles.picture}>
        <ConstellationPicture constellation={constellation} size={pictureSize} isFigureShown={isSolved} />
      </View>
      <Stack gap="x0_5" style={styles.caption}>
        <Text variant="heading" align="left">
          {constellation.name}
        </Text>
        <Text variant="caption" color={isSolved ? 'success' : 'muted'} align="left">
          {isSolved ? messages.found : messages.lineCount(constellation.lines.length)}
        </Text>
      </Stack>
    </PressableSurface>
  );
}

export function StarPuzzlesScreen(): ReactElement {
  const solvedIds = useSolvedPuzzleIds();
  const { isStacked } = useLayout();
  const columnCount = useTileColumnCount();
  const solvedCount = PUZZLES.filter(({ id }) => solvedIds.includes(id)).length;
  const progressText = messages.foundCount(solvedCount, PUZZLES.length);
  return (
    <NightModeFilter>
      <Screen width="page" header={<ScreenHeader title={messages.title} />}>
        <Row style={styles.summary}>
          {!isStacked && <Mascot pose={solvedCount === PUZZLES.length ? 'cheer' : 'think'} size={84} />}
          <Stack gap="x1_5" isFlexible>
            <Text variant="heading">{progressText}</Text>
            <ProgressBar fraction={solvedCount / PUZZLES.length} label={progressText} />
            <Text variant="caption" color="muted">
              {messages.introduction}
            </Text>
          </Stack>
        </Row>
        <Grid columnCount={columnCount}>
          {PUZZLES.map((constellation) => (
            <PuzzleTile
              key={constellation.id}
              constellation={constellation}
              isSolved={solvedIds.includes(constellation.id)}
            />
          ))}
        </Grid>
      </Screen>
    </NightModeFilter>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.x1 },
  tile: { flexGrow: 1, padding: spacing.x1_5, borderRadius: radii.card },
  picture: {
    alignItems: 'center',
    paddingVertical: spacing.x1,
    borderRadius: radii.button,
    backgroundColor: colors.background.page,
  },
  caption: { padding: spacing.x2 },
});
