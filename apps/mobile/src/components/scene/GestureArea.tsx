import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';

type GestureAreaProps = { gesture: ComposedGesture | GestureType; children: ReactNode };

/** Fills its parent with a native view that receives `gesture`. */
export function GestureArea({ gesture, children }: GestureAreaProps): ReactElement {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
