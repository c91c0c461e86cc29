import { colors, radii, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const ANCHOR_WIDTH = 240;
const ANCHOR_HEIGHT = 40;

export function LabelPill({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="captionStrong">{text}</Text>
    </View>
  );
}

type PictureLabelProps = {
  text: string;
  /** The label's center, in the picture's drawing units. */
  x: number;
  y: number;
  /** Points per drawing unit. The label grows with its picture. */
  scale: number;
};

export function PictureLabel({ text, x, y, scale }: PictureLabelProps): ReactElement {
  return (
    <View
      style={[
        styles.anchor,
        { left: x * scale - ANCHOR_WIDTH / 2, top: y * scale - ANCHOR_HEIGHT / 2, transform: [{ scale }] },
      ]}
    >
      <LabelPill text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_WIDTH,
    height: ANCHOR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.x2,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.background.label,
  },
});
