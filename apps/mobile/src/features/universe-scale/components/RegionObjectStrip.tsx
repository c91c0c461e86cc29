import { colors, PressableSurface, radii, spacing } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { listRegionObjects } from '../catalog.rules';
import { useDiscoveredIds } from '../useDiscoveredIds';
import type { RegionObjectsProps } from './RegionObjectList';

export function RegionObjectStrip({ region, onSelectObject }: RegionObjectsProps): ReactElement {
  const discoveredIds = useDiscoveredIds();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {listRegionObjects(region).map((object) => (
        <PressableSurface
          key={object.id}
          aria-label={object.name}
          surface="raised"
          onPress={() => onSelectObject(object)}
          style={styles.tile}
        >
          <Illustration asset={object.imageAsset} size={46} />
          {discoveredIds.has(object.id) && (
            <View style={styles.checkMark}>
              <CheckCircleIcon size={18} weight="fill" color={colors.foreground.success} />
            </View>
          )}
        </PressableSurface>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screenEdge },
  content: { gap: spacing.x2, paddingHorizontal: spacing.screenEdge },
  tile: { padding: spacing.x2, borderRadius: radii.button },
  checkMark: {
    position: 'absolute',
    top: spacing.x0_5,
    right: spacing.x0_5,
    borderRadius: radii.pill,
    backgroundColor: colors.background.card,
  },
});
