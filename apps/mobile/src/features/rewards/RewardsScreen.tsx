import { Grid, Screen, spacing, Stack, useLayout, useScreenContentStyle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CertificateList } from '../certificates/CertificateList';
import { useActiveProfile } from '../profiles/useActiveProfile';
import { splitIntoRows, type CollectionItem } from './collection.rules';
import { AchievementTile } from './components/AchievementTile';
import { CardRow } from './components/CardRow';
import { CardTile } from './components/CardTile';
import { ItemSheet } from './components/ItemSheet';
import { RewardsOverview } from './components/RewardsOverview';
import { rewardMessages as messages } from './rewards.messages';
import { useRewards } from './useRewards';

export function RewardsScreen(): ReactElement {
  const model = useRewards();
  const profileId = useActiveProfile().id;
  const contentStyle = useScreenContentStyle('page');
  const { isHeaderPinned } = useLayout();
  const header = <ScreenHeader kind="tab" title={messages.title} />;

  function renderTile(item: CollectionItem): ReactElement {
    const onPress = (): void => model.onOpenItem(item);
    if (item.kind === 'achievement') return <AchievementTile key={item.id} item={item} onPress={onPress} />;
    if (model.columnCount === 1) return <CardRow key={item.id} item={item} onPress={onPress} />;
    return <CardTile key={item.id} item={item} onPress={onPress} />;
  }

  return (
    <>
      <Screen width="page" isScrollable={false} header={isHeaderPinned && header}>
        {/* The items are rows, because a change of `numColumns` needs a remount, which loses the scroll position. */}
        <FlatList
          data={splitIntoRows(model.items, model.columnCount)}
          initialNumToRender={3}
          windowSize={5}
          contentContainerStyle={[contentStyle, styles.rows]}
          ListHeaderComponent={
            <Stack>
              {!isHeaderPinned && header}
              <RewardsOverview model={model} />
            </Stack>
          }
          ListEmptyComponent={<CertificateList profileId={profileId} />}
          renderItem={({ item: rowItems }) => (
            <View style={styles.row}>
              <Grid columnCount={model.columnCount} gap="x2">
                {rowItems.map(renderTile)}
              </Grid>
            </View>
          )}
          ListHeaderComponentStyle={styles.header}
        />
      </Screen>
      {model.selectedItem && <ItemSheet item={model.selectedItem} onClose={model.onCloseItem} />}
    </>
  );
}

const styles = StyleSheet.create({
  // FlatList leaves `gap` out of the spacers that replace unmounted rows, so each row is padded instead.
  rows: { gap: 0 },
  row: { paddingBottom: spacing.x2 },
  header: { paddingBottom: spacing.x3 },
});
