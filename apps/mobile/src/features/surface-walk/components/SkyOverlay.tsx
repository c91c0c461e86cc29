import { spacing, Stack } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSceneTopInset } from '../../../components/scene/useSceneTopInset';

/** Stacks `children` under the top buttons, where they cover no terrain. */
export function SkyOverlay({ children }: { children: ReactNode }): ReactElement {
  const top = useSceneTopInset() + spacing.x5;
  return (
    <Stack gap="x2" align="center" style={[styles.overlay, { top }]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: spacing.screenEdge, left: spacing.screenEdge, pointerEvents: 'box-none' },
});
