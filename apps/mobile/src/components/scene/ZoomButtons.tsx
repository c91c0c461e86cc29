import { IconButton, Row } from '@orbitling/ui';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import type { ReactElement } from 'react';
import { sceneMessages as messages } from './scene.messages';

/** `onZoom` receives `stepRatio` to zoom in, and its reciprocal to zoom out. */
type ZoomButtonsProps = { stepRatio: number; onZoom: (ratio: number) => void };

export function ZoomButtons({ stepRatio, onZoom }: ZoomButtonsProps): ReactElement {
  return (
    <Row gap="x1">
      <IconButton icon={MagnifyingGlassMinusIcon} label={messages.zoomOut} onPress={() => onZoom(1 / stepRatio)} />
      <IconButton icon={MagnifyingGlassPlusIcon} label={messages.zoomIn} onPress={() => onZoom(stepRatio)} />
    </Row>
  );
}
