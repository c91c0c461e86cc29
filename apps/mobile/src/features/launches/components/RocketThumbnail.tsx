import { radii } from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';

const SKY_COLORS = ['#4B45D1', '#8A5BE0', '#E583BE'] as const;
/** The rocket lies along the diagonal, so it is longer than the thumbnail's side. */
const ROCKET_SCALE = 1.12;

type RocketThumbnailProps = { asset: string; size?: number };

export function RocketThumbnail({ asset, size = 48 }: RocketThumbnailProps): ReactElement {
  return (
    <LinearGradient colors={SKY_COLORS} style={[styles.sky, { width: size, height: size }]}>
      <Illustration asset={asset} size={size * ROCKET_SCALE} style={styles.rocket} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.medium, overflow: 'hidden' },
  rocket: { transform: [{ rotate: '45deg' }] },
});
