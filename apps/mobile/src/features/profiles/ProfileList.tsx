import { spacing, useLayout, useScreenContentStyle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Profile } from './profiles.schema';

type ProfileListProps = {
  profiles: Profile[];
  header: ReactElement;
  renderProfile: (profile: Profile) => ReactElement;
};

/** A virtualized list, so that a class of 30 reads only the progress of the rows on screen. Two columns on a tablet. */
export function ProfileList({ profiles, header, renderProfile }: ProfileListProps): ReactElement {
  const { isWide } = useLayout();
  const contentStyle = useScreenContentStyle('page');
  const columnCount = isWide ? 2 : 1;
  return (
    <FlatList
      key={columnCount}
      data={profiles}
      numColumns={columnCount}
      columnWrapperStyle={isWide ? styles.row : undefined}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={header}
      renderItem={({ item }) => <View style={isWide && styles.cell}>{renderProfile(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.x3 },
  cell: { flexShrink: 1, width: '50%' },
});
