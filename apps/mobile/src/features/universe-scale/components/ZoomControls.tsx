import { IconButton, Row, Slider, Stack } from '@orbitling/ui';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { OBJECTS } from '../catalog.rules';
import { MAXIMUM_ZOOM, MINIMUM_ZOOM } from '../universe-scale.constants';
import { universeScaleMessages as messages } from '../universe-scale.messages';
import type { UniverseScale } from '../useUniverseScale';

export function ZoomControls({ model }: { model: UniverseScale }): ReactElement {
  const { zoom, region, selectedObject, onStep, onZoomStart } = model;
  return (
    <Row gap="x2">
      <IconButton
        icon={CaretLeftIcon}
        label={messages.smaller}
        isDisabled={selectedObject === OBJECTS.at(0)}
        onPress={() => onStep(-1)}
      />
      <Stack isFlexible>
        <Slider
          label={messages.slider}
          value={zoom}
          minimum={MINIMUM_ZOOM}
          maximum={MAXIMUM_ZOOM}
          formatValue={() => region.title}
          onSlideStart={onZoomStart}
        />
      </Stack>
      <IconButton
        icon={CaretRightIcon}
        label={messages.bigger}
        isDisabled={selectedObject === OBJECTS.at(-1)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
