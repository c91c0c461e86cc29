import type { LessonPage } from '@orbitling/content';
import { spacing, useLayout, type Size } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { getTopCrop, SCENE_UNITS } from '../../../components/picture-layout.rules';
import { PictureLabel } from '../../../components/PictureLabel';
import { clampValue } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import { learnMessages as messages } from '../learn.messages';
import { LabelMarker, useLabelMarkerSize } from './LabelMarker';

const MARKER_INSET = spacing.x1;

/** Labels in large text would cover the picture, so markers replace them and `PictureLegend` has their words. */
export function PagePicture({ page, size }: { page: LessonPage; size: Size }): ReactElement {
  const { isLargeText } = useLayout();
  const markerSize = useLabelMarkerSize();
  const scale = size.width / SCENE_UNITS.width;

  function getMarkerOffset(center: number, start: number, end: number): number {
    return clampValue(center * scale - markerSize / 2, start + MARKER_INSET, end - markerSize - MARKER_INSET);
  }

  function getMarkerStyle({ x, y }: Point): ViewStyle {
    return {
      position: 'absolute',
      left: getMarkerOffset(x, 0, size.width),
      top: getMarkerOffset(y, getTopCrop(size, 0), size.height),
    };
  }

  return (
    <View style={size}>
      <Illustration
        asset={page.imageAsset}
        description={`${messages.illustration}: ${page.imageDescription}`}
        style={size}
      />
      {page.labels?.map((label, index) =>
        isLargeText ? (
          <View key={index} style={getMarkerStyle(label)}>
            <LabelMarker labelIndex={index} />
          </View>
        ) : (
          <PictureLabel key={index} {...label} scale={scale} />
        ),
      )}
    </View>
  );
}
