import { Chip, colors, DoubleTapGuard, radii, spacing, Text, useLayout } from '@orbitling/ui';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneScreen } from '../../../../components/scene/SceneScreen';
import { COUNTDOWN_DIGITS, CUE_CAPTIONS, flightMessages as messages } from '../flight.messages';
import { useFlight, type FlightSetup } from '../useFlight';
import { CountdownDigit } from './CountdownDigit';
import { FlightButtons } from './FlightButtons';
import { FlightLog } from './FlightLog';
import { FlightScene } from './FlightScene';
import { Telemetry } from './Telemetry';

export function FlightView(setup: FlightSetup): ReactElement {
  const { mission, design, options } = setup;
  const { isLandscape } = useLayout();
  const model = useFlight(setup);
  const { playback, cueKind } = model;
  const digit = COUNTDOWN_DIGITS[cueKind];

  const actions = (
    <>
      {!playback.isPaused && (
        <Chip
          icon={LightningIcon}
          label={messages.speedUp}
          isSelected={playback.isFast}
          onPress={playback.onToggleSpeed}
        />
      )}
      <Chip label={messages.skip} onPress={model.onSkip} />
    </>
  );
  const caption = (
    <View style={styles.caption}>
      <Text variant="bodyStrong" align="center" testID="flight-caption">
        {CUE_CAPTIONS[cueKind]}
      </Text>
    </View>
  );
  const footer = (
    <View>
      <FlightButtons model={model} />
      <DoubleTapGuard key={model.stageIndex} />
    </View>
  );

  return (
    <SceneScreen
      renderScene={(size) => (
        <>
          <FlightScene
            {...size}
            frame={playback.frame}
            missionId={mission.id}
            stageCount={design.stageCount}
            cargoId={design.cargoId}
            paintId={options.paintId}
          />
          {digit !== undefined && <CountdownDigit digit={digit} />}
        </>
      )}
      actions={actions}
      controls={caption}
      panelFooter={footer}
    >
      <Telemetry frame={playback.frame} />
      {isLandscape && <FlightLog cues={playback.passedCues} />}
    </SceneScreen>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'center',
    paddingHorizontal: spacing.x4,
    paddingVertical: spacing.x2,
    borderRadius: radii.card,
    backgroundColor: colors.background.label,
  },
});
