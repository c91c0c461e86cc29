import { colors, MediaRow, PressableSurface, radii, spacing, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import type { SkyTarget } from '../constellations.types';
import { ConstellationPicture } from './ConstellationPicture';

const PICTURE_SIZE = 80;
const BODY_SIZE = 60;

type TargetRowProps = { target: SkyTarget; position: string; isUp: boolean; onPress: () => void };

export function TargetRow({ target, position, isUp, onPress }: TargetRowProps): ReactElement {
  const padding = useLayout().isStacked ? spacing.x4 : spacing.x2;
  const picture = (
    <View style={styles.picture}>
      {target.kind === 'body' ? (
        <Illustration asset={target.imageAsset} size={BODY_SIZE} />
      ) : (
        <ConstellationPicture constellation={target} size={PICTURE_SIZE} isFigureShown={target.hasFigure} />
      )}
    </View>
  );
  return (
    <PressableSurface onPress={onPress} style={[styles.row, { padding }]}>
      <MediaRow leading={picture}>
        <Text variant="heading" align="left">
          {target.name}
        </Text>
        <Text variant="caption" color="reading" align="left">
          {target.meaning}
        </Text>
        <Text variant="caption" color={isUp ? 'success' : 'muted'} align="left">
          {position}
        </Text>
      </MediaRow>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, justifyContent: 'center', borderRadius: radii.card },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.button,
    backgroundColor: colors.background.page,
  },
});
