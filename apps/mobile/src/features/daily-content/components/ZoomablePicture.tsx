import type { Size } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import { fitScene } from '../../../components/picture-layout.rules';
import { panZoom, scaleZoom, toggleZoom } from '../picture-zoom.rules';
import type { PictureZoom } from '../usePictureZoom';

type ZoomablePictureProps = { asset: string; description: string; viewport: Size; pictureZoom: PictureZoom };

export function ZoomablePicture({ asset, description, viewport, pictureZoom }: ZoomablePictureProps): ReactElement {
  const { zoom, animateZoom } = pictureZoom;
  const frame = { viewport, picture: fitScene(viewport) };
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame)),
  );
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, frame)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => animateZoom(toggleZoom(zoom.get(), { x, y }, frame)));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={zoomStyle}>
          <Illustration asset={asset} description={description} allowDownscaling={false} style={frame.picture} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
