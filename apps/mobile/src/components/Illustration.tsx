import { getImageSource } from '@orbitling/artwork';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

// Scenes keep their subject below the center, clear of the reader's controls.
const CROP_POSITION = { top: '66%', left: '50%' } as const;

type IllustrationProps = Pick<ImageProps, 'tintColor' | 'onDisplay' | 'allowDownscaling'> & {
  /** `<collection>/<name>` in packages/artwork. */
  asset: string;
  /** For screen readers. Without it the picture is decoration. */
  description?: string;
  /** The side of a square in which the whole picture fits. */
  size?: number;
  /** Fills the parent's width and is cropped to this ratio. */
  aspectRatio?: number;
  fit?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
};

export function Illustration({
  asset,
  description,
  size,
  aspectRatio,
  fit,
  style,
  ...imageProps
}: IllustrationProps): ReactElement {
  const contentFit = fit ?? (aspectRatio ? 'cover' : 'contain');
  const frameStyle: ViewStyle = aspectRatio ? { width: '100%', aspectRatio } : { width: size, height: size };
  const hasDescription = description !== undefined;
  return (
    <View aria-hidden={!hasDescription} style={[styles.frame, frameStyle, style]}>
      <Image
        source={getImageSource(asset)}
        accessible={hasDescription}
        accessibilityLabel={description}
        contentFit={contentFit}
        contentPosition={contentFit === 'cover' ? CROP_POSITION : 'center'}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
