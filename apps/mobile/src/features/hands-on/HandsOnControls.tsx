import { Button, colors, radii, Row, spacing, Stack, useLayout } from '@orbitling/ui';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceRow } from './components/ChoiceRow';
import { SceneCaption } from './components/SceneCaption';
import { SceneLabels } from './components/SceneLabels';
import { SliderRow } from './components/SliderRow';
import type { SceneState } from './hands-on.types';
import { readSceneState, writeSceneState } from './scene-state.store';
import type { HandsOnModel } from './useHandsOn';

type HandsOnControlsProps = {
  model: HandsOnModel;
  /** The caption is not spoken over the page's own text. */
  isPageSpeaking: boolean;
};

/** The live caption, and controls that do what a touch in the scene does. */
export function HandsOnControls({ model, isPageSpeaking }: HandsOnControlsProps): ReactElement {
  const { values } = model;
  const { sliders, button, choice } = model.scene;
  const { fontScale, isCompact, isShort, isLargeText } = useLayout();
  const Container = isLargeText ? Stack : Row;
  const isEnlarged = fontScale > 1;
  const isDense = isShort && !isEnlarged;
  const caption = <SceneCaption model={model} isPageSpeaking={isPageSpeaking} />;

  function applyChanges(changes: Partial<SceneState>): void {
    model.onInteractionStart();
    writeSceneState(values, changes);
    model.onInteractionEnd();
  }

  return (
    <Stack gap={isDense ? 'x0_5' : 'x1_5'} style={[styles.panel, isDense && styles.densePanel]}>
      {!isEnlarged && caption}
      {choice && <ChoiceRow choice={choice} values={values} onChange={applyChanges} />}
      {sliders && (
        <Container>
          <Stack gap="x0_5" isFlexible={!isLargeText}>
            {sliders.map((slider) => (
              <SliderRow key={slider.field} model={model} slider={slider} />
            ))}
          </Stack>
          {button && (
            <Button
              variant="secondary"
              size="medium"
              icon={isCompact ? undefined : PlayIcon}
              label={button.label}
              onPress={() => applyChanges(button.onPress(readSceneState(values)))}
            />
          )}
        </Container>
      )}
      {/* An enlarged caption varies in height. Above a slider, it would move the slider during a drag. */}
      {isEnlarged && caption}
      {isEnlarged && <SceneLabels model={model} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.x3, borderRadius: radii.card, backgroundColor: colors.background.card },
  densePanel: { paddingVertical: spacing.x1 },
});
