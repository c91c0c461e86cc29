import { Button, Chip, IconButton, Text, useLayout } from '@orbitling/ui';
import { useRoute } from '@react-navigation/native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactElement } from 'react';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { SceneScreen } from '../../../components/scene/SceneScreen';
import type { ScreenProps } from '../../../platform/navigation.types';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { getConstellation } from '../catalog.rules';
import { NightModeFilter } from '../components/NightMode';
import { puzzleMessages as messages } from '../constellations.messages';
import { findNextPuzzle } from './puzzle.rules';
import { PuzzleBoard } from './PuzzleBoard';
import { PuzzleGuide } from './PuzzleGuide';
import { useSolvedPuzzleIds } from './useSolvedPuzzleIds';
import { useStarPuzzle } from './useStarPuzzle';

function NextPuzzleButton(): ReactElement {
  const navigation = useAppNavigation();
  const nextPuzzle = findNextPuzzle(useSolvedPuzzleIds());
  if (!nextPuzzle) return <Button label={messages.showAllPuzzles} onPress={() => navigation.popTo('StarPuzzles')} />;
  return (
    <Button
      label={messages.nextPuzzle}
      onPress={() => navigation.replace('StarPuzzle', { constellationId: nextPuzzle.id })}
    />
  );
}

function FindInSkyButton({ targetId }: { targetId: string }): ReactElement {
  const navigation = useAppNavigation();
  const Control = useLayout().isStacked ? IconButton : Chip;
  return (
    <Control
      icon={MagnifyingGlassIcon}
      label={messages.findInSky}
      onPress={() => navigation.popTo('Constellations', { targetId })}
    />
  );
}

export function StarPuzzleScreen(): ReactElement {
  const constellation = getConstellation(useRoute<ScreenProps<'StarPuzzle'>['route']>().params.constellationId);
  const { id, name, meaning, story } = constellation;
  const { state, isSolved, progressText, areHintsOn, onToggleHints, onChooseStar } = useStarPuzzle(constellation);
  const title = isSolved ? messages.solved(name) : name;
  const readAloud = useReadAloud([title, isSolved ? story : messages.instruction]);

  const action = isSolved ? (
    <FindInSkyButton targetId={id} />
  ) : (
    <Chip label={messages.hints} isSelected={areHintsOn} onPress={onToggleHints} />
  );

  return (
    <NightModeFilter>
      <SceneScreen
        renderScene={(size) => (
          <PuzzleBoard
            {...size}
            constellation={constellation}
            state={state}
            isHintShown={areHintsOn || state.hasMissed}
            onChooseStar={onChooseStar}
          />
        )}
        actions={action}
        panelFooter={isSolved && <NextPuzzleButton />}
        isFooterAlwaysPinned
      >
        <PanelHeading title={title} detail={isSolved ? meaning : progressText} readAloud={readAloud} />
        {isSolved ? (
          <Text color="reading">{story}</Text>
        ) : (
          <PuzzleGuide constellation={constellation} state={state} progressText={progressText} />
        )}
      </SceneScreen>
    </NightModeFilter>
  );
}
