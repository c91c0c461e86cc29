import { Screen, spacing, Stack, useLayout, useScreenContentStyle } from '@orbitling/ui';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useHasColumns } from '../../components/useHasColumns';
import type { Profile } from './profiles.schema';

type ProfileListLayoutProps = Pick<ComponentProps<typeof Screen>, 'header' | 'footer' | 'glow'> & {
  /** Centered above the first row. */
  introduction: ReactNode;
  profiles: Profile[];
  renderProfile: (profile: Profile) => ReactElement;
};

/** A screen with a virtualized list, so that a class of 30 reads only the progress of the rows in view. */
export function ProfileListLayout(props: ProfileListLayoutProps): ReactElement {
  const { header, footer, glow, introduction, profiles, renderProfile } = props;
  const { isHeaderPinned } = useLayout();
  const hasColumns = useHasColumns();
  const contentStyle = useScreenContentStyle('page');
  const columnCount = hasColumns ? 2 : 1;
  return (
    <Screen width="page" glow={glow} isScrollable={false} header={isHeaderPinned && header} footer={footer}>
      <FlatList
        key={columnCount}
        data={profiles}
        numColumns={columnCount}
        columnWrapperStyle={hasColumns ? styles.row : undefined}
        contentContainerStyle={[contentStyle, hasColumns && isHeaderPinned && styles.centeredContent]}
        ListHeaderComponent={
          <Stack>
            {!isHeaderPinned && header}
            {introduction && <Stack align="center">{introduction}</Stack>}
          </Stack>
        }
        renderItem={({ item }) => <View style={hasColumns && styles.cell}>{renderProfile(item)}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centeredContent: { justifyContent: 'center' },
  row: { justifyContent: 'center', gap: spacing.x3 },
  cell: { flexShrink: 1, width: '50%' },
});
