import { colors, PressableSurface, radii, spacing, Text } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../Illustration';
import { sceneMessages as messages } from './scene.messages';

type ObjectTileProps = {
  name: string;
  imageAsset: string;
  imageSize?: number;
  isVisited: boolean;
  onPress: () => void;
};

/** A button with the picture and the name of an object in the scene. */
export function ObjectTile({ name, imageAsset, imageSize = 48, isVisited, onPress }: ObjectTileProps): ReactElement {
  return (
    <PressableSurface
      aria-label={isVisited ? messages.visitedTile(name) : undefined}
      surface="raised"
      onPress={onPress}
      style={styles.tile}
    >
      <Illustration asset={imageAsset} size={imageSize} />
      <Text variant="captionStrong" align="center" style={styles.name}>
        {name}
      </Text>
      {isVisited && (
        <View style={styles.visitedMark}>
          <CheckCircleIcon size={18} weight="fill" color={colors.foreground.success} />
        </View>
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.x1,
    minWidth: 74,
    padding: spacing.x2,
    borderRadius: radii.button,
  },
  name: { maxWidth: 224 },
  visitedMark: {
    position: 'absolute',
    top: spacing.x1,
    right: spacing.x1,
    borderRadius: radii.pill,
    backgroundColor: colors.background.card,
  },
});
