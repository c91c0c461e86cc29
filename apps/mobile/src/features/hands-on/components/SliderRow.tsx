import { Row, Slider, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../settings/usePreferences';
import type { SceneSlider } from '../hands-on.types';
import type { HandsOnModel } from '../useHandsOn';

export function SliderRow({ model, slider }: { model: HandsOnModel; slider: SceneSlider }): ReactElement {
  const { field, formatValue, ...sliderProps } = slider;
  const { unitSystem } = usePreferences();
  const { isLargeText } = useLayout();
  const value = model.values[field];
  if (!value) throw new Error(`Slider field "${field}" is not in the scene's initialState`);
  const Container = isLargeText ? Stack : Row;
  return (
    <Container gap="x2">
      <Text aria-hidden variant="captionStrong" color="muted" style={styles.label}>
        {slider.label}
      </Text>
      <Stack isFlexible={!isLargeText}>
        <Slider
          {...sliderProps}
          value={value}
          formatValue={(sliderValue) => formatValue(sliderValue, unitSystem)}
          onSlideStart={model.onInteractionStart}
          onSlideEnd={model.onInteractionEnd}
        />
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 44 },
});
