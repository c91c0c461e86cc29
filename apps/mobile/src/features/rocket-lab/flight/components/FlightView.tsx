import { Chip, DoubleTapGuard, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SceneScreen } from '../../../../components/scene/SceneScreen';
import { COUNTDOWN_DIGITS, CUE_CAPTIONS, flightMessages as messages } from '../flight.messages';
import { useFlight, type FlightSetup } from '../useFlight';
import { CountdownDigit } from './CountdownDigit';
import { FlightButtons } from './FlightButtons';
import { FlightCaption } from './FlightCaption';
import { FlightLog } from './FlightLog';
import { FlightScene } from './FlightScene';
import { SpeedToggle } from './SpeedToggle';
import { Telemetry } from './Telemetry';

/** With large text the panel has a fixed height, whose default suits only a tall phone. */
function usePanelHeightFraction(): number | undefined {
  const { isLargeText, isShort, isWide } = useLayout();
  if (isLargeText && isShort) return 0.54;
  if (isLargeText && isWide) return 0.25;
  return undefined;
}

export function FlightView(setup: FlightSetup): ReactElement {
  const { mission, design, options } = setup;
  const { isLandscape, isStacked } = useLayout();
  const panelHeightFraction = usePanelHeightFraction();
  const isCaptionFloating = !isStacked;
  const model = useFlight(setup);
  const { playback, cueKind } = model;
  const digit = COUNTDOWN_DIGITS[cueKind];

  const actions = (
    <>
      {!playback.isPaused && <SpeedToggle isFast={playback.isFast} onToggle={playback.onToggleSpeed} />}
      <Chip label={messages.skip} onPress={model.onSkip} />
    </>
  );
  const caption = <FlightCaption text={CUE_CAPTIONS[cueKind]} isFloating={isCaptionFloating} />;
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
      controls={isCaptionFloating && caption}
      panelFooter={footer}
      panelHeightFraction={panelHeightFraction}
      isFooterAlwaysPinned
    >
      {!isCaptionFloating && caption}
      <Telemetry frame={playback.frame} />
      {isLandscape && <FlightLog cues={playback.passedCues} />}
    </SceneScreen>
  );
}
