import { Button, IconButton, Row, Screen, useAnnouncement, useFeedback, useLayout } from '@orbitling/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Columns } from '../../../components/Columns';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { RocketLessons } from '../components/RocketLessons';
import { getNextMission } from '../mission.rules';
import type { Design } from '../rocket-lab.schema';
import { HeightComparison } from './components/HeightComparison';
import { HintCard } from './components/HintCard';
import { VerdictCard } from './components/VerdictCard';
import { getHint } from './hint.rules';
import { formatReason, formatTitle, HINT_TEXTS, resultMessages as messages } from './result.messages';
import type { FlightResult } from './result.types';

type ResultViewProps = {
  result: FlightResult;
  isStagingManual: boolean;
  onLaunch: (design: Design) => void;
  /** Opens the builder on `design`. The hint after a win leaves the fuel for the player to work out. */
  onEdit: (design: Design) => void;
};

export function ResultView({ result, isStagingManual, onLaunch, onEdit }: ResultViewProps): ReactElement {
  const { mission, design, flight, verdict } = result;
  const navigation = useAppNavigation();
  const playFeedback = useFeedback();
  const { isLandscape } = useLayout();
  const isWon = verdict === 'won';
  const onTryDesign = isWon ? onEdit : onLaunch;
  const title = formatTitle(result);
  const hint = useMemo(() => getHint(result, isStagingManual), [isStagingManual, result]);
  const readAloud = useReadAloud([
    title,
    messages.verdicts[verdict],
    formatReason(result),
    ...(hint ? [HINT_TEXTS[hint.kind]] : []),
  ]);
  useAnnouncement(`${title}. ${messages.verdicts[verdict]}.`);
  useEffect(() => playFeedback(isWon ? 'reward' : 'page'), [isWon, playFeedback]);

  function openBuilder(): void {
    navigation.popTo('RocketBuilder', { missionId: (isWon ? getNextMission(mission) : mission).id });
  }

  const footer = (
    <Row gap="x2">
      <IconButton icon={ArrowClockwiseIcon} shape="square" label={messages.flyAgain} onPress={() => onLaunch(design)} />
      <Button
        label={isWon ? messages.nextMission : messages.changeRocket}
        onPress={openBuilder}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen
      width={isLandscape ? 'page' : 'column'}
      glow="violet"
      hasConfetti={isWon}
      header={
        <ScreenHeader title={title}>
          <ReadAloudButton readAloud={readAloud} />
        </ScreenHeader>
      }
      footer={footer}
    >
      <Columns isLandscapeOnly leading={<VerdictCard result={result} />}>
        {hint && <HintCard kind={hint.kind} onTry={() => onTryDesign(hint.design)} />}
        <HeightComparison flight={flight} />
        <RocketLessons />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
