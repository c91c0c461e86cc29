import { colors } from '@orbitling/ui';
import { useIsFocused } from '@react-navigation/native';
import { Canvas, Fill } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type SceneCanvasProps = {
  /** What the scene shows, for screen readers. */
  description: string;
  /** Skia elements. React context does not reach them, so pass values as props. */
  children: ReactNode;
};

/** A screen's one Skia canvas. It fills its parent, and is released while the screen is not focused. */
export function SceneCanvas({ description, children }: SceneCanvasProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View accessible role="img" aria-label={description} collapsable={false} style={StyleSheet.absoluteFill}>
      {isFocused && (
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Fill color={colors.background.page} />
          {children}
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});
