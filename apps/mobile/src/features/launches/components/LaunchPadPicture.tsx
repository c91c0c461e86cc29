import { colors, Pill, spacing, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { launchesMessages as messages } from '../launches.messages';
import type { Launch } from '../launches.types';
import { GENERIC_ROCKET_ASSET } from '../rockets.rules';

const ASPECT_RATIO = 400 / 240;

export function LaunchPadPicture({ launch, style }: { launch: Launch; style?: StyleProp<ViewStyle> }): ReactElement {
  const { isLargeText } = useLayout();
  const note = launch.vehicleImageAsset === GENERIC_ROCKET_ASSET ? messages.genericIllustration : messages.illustration;
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <View>
        <Illustration asset="launch-scenes/pad" aspectRatio={ASPECT_RATIO} />
        <Illustration asset={launch.vehicleImageAsset} style={styles.rocket} />
      </View>
      {isLargeText ? (
        <Text variant="caption" color="reading" align="center" style={styles.caption}>
          {note}
        </Text>
      ) : (
        <View style={styles.note}>
          <Pill size="small" text={note} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden' },
  // The picture's pad is 72% from its left edge and 15% from its bottom edge.
  rocket: { position: 'absolute', left: '57%', bottom: '15%', width: '30%', height: '80%' },
  caption: { padding: spacing.x0_5, backgroundColor: colors.background.raised },
  note: { position: 'absolute', top: spacing.x3, left: spacing.x3 },
});
