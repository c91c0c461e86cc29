import { getTextureSource } from '@orbitling/artwork';
import { useImage, type SkShader } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { createMilkyWayShader } from './sky-drawing';

export function useMilkyWayShader(): SkShader {
  const image = useImage(getTextureSource('milky-way'));
  return useMemo(() => createMilkyWayShader(image), [image]);
}
