import { Button, IconButton, Row, spacing } from '@orbitling/ui';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { flightMessages as messages } from '../flight.messages';
import type { FlightModel } from '../useFlight';

export function FlightButtons({ model }: { model: FlightModel }): ReactElement {
  const { playback, hasStageButton, isTankEmpty } = model;
  const { isPaused, onTogglePause } = playback;
  const toggle = isPaused ? { icon: PlayIcon, label: messages.play } : { icon: PauseIcon, label: messages.pause };
  if (!isPaused && !hasStageButton) return <Button {...toggle} variant="secondary" onPress={onTogglePause} />;
  return (
    <Row gap="x2" isWrapping>
      <IconButton {...toggle} shape="square" weight="fill" onPress={onTogglePause} />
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
