import { Button, Row, spacing } from '@orbitling/ui';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlayPauseButton } from '../../../../components/scene/PlayPauseButton';
import { flightMessages as messages } from '../flight.messages';
import type { FlightModel } from '../useFlight';

export function FlightButtons({ model }: { model: FlightModel }): ReactElement {
  const { playback, hasStageButton, isTankEmpty } = model;
  const { isPaused, onTogglePause } = playback;
  if (!isPaused && !hasStageButton) {
    return <Button icon={PauseIcon} label={messages.pause} variant="secondary" onPress={onTogglePause} />;
  }
  return (
    <Row gap="x2" isWrapping>
      <PlayPauseButton
        isPlaying={!isPaused}
        playLabel={messages.play}
        pauseLabel={messages.pause}
        shape="square"
        onPress={onTogglePause}
      />
      {hasStageButton && (
        <Button
          label={messages.dropStage}
          variant={isTankEmpty ? 'primary' : 'secondary'}
          isDisabled={!model.canDropStage}
          onPress={model.onDropStage}
          style={styles.button}
        />
      )}
      {isPaused && (
        <Button
          label={messages.nextStep}
          variant={isTankEmpty ? 'secondary' : 'primary'}
          onPress={playback.onNextStep}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.x3 },
});
