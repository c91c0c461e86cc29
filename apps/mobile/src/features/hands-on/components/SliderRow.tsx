import { Row, Slider, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { usePreferences } from '../../settings/usePreferences';
import type { SceneSlider } from '../hands-on.types';
import type { HandsOnModel } from '../useHandsOn';

const LABEL_WIDTH = 44;

export function SliderRow({ model, slider }: { model: HandsOnModel; slider: SceneSlider }): ReactElement {
  const { field, formatValue, ...sliderProps } = slider;
  const { unitSystem } = usePreferences();
  const { fontScale } = useLayout();
  const value = model.values[field];
  if (!value) throw new Error(`Slider field "${field}" is not in the scene's initialState`);
  return (
    <Row gap="x2">
      <Text aria-hidden variant="captionStrong" color="muted" style={{ minWidth: LABEL_WIDTH * fontScale }}>
        {slider.label}
      </Text>
      <Stack isFlexible>
        <Slider
          {...sliderProps}
          value={value}
          formatValue={(sliderValue) => formatValue(sliderValue, unitSystem)}
          onSlideStart={model.onInteractionStart}
          onSlideEnd={model.onInteractionEnd}
        />
      </Stack>
    </Row>
  );
}
