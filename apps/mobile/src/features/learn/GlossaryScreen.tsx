import { getGlossary } from '@orbitling/content';
import { ListGroup, ListRow, Screen, spacing, StateView, useLayout, useScreenContentStyle } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { RowThumbnail } from '../../components/LessonLink';
import { Mascot } from '../../components/Mascot';
import { SearchHeader } from '../../components/SearchHeader';
import { useHasColumns } from '../../components/useHasColumns';
import { GlossarySheet } from './components/GlossarySheet';
import { capitalizeTerm, searchGlossary } from './glossary.rules';
import { learnMessages as messages } from './learn.messages';

export function GlossaryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [openTerm, setOpenTerm] = useState<string | null>(null);
  const { isHeaderPinned } = useLayout();
  const columnCount = useHasColumns() ? 2 : 1;
  const contentStyle = useScreenContentStyle('page');

  function onOpenTerm(term: string): void {
    Keyboard.dismiss();
    setOpenTerm(term);
  }

  const header = (
    <SearchHeader title={messages.glossary} label={messages.glossarySearch} value={query} onChangeText={setQuery} />
  );

  return (
    <>
      <Screen width="page" isScrollable={false} header={isHeaderPinned && header}>
        <FlatList
          key={columnCount}
          numColumns={columnCount}
          columnWrapperStyle={columnCount > 1 && styles.columns}
          data={searchGlossary(getGlossary(), query)}
          keyExtractor={({ term }) => term}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
          ListHeaderComponent={isHeaderPinned ? null : header}
          ListEmptyComponent={
            <StateView
              artwork={<Mascot pose="puzzled" size={140} />}
              title={messages.noTermTitle}
              description={messages.noTermText}
              action={{ label: messages.showAllTerms, onPress: () => setQuery('') }}
            />
          }
          renderItem={({ item }) => (
            <View style={columnCount > 1 && styles.cell}>
              <ListGroup>
                <ListRow
                  leading={<RowThumbnail asset={item.imageAsset} />}
                  title={capitalizeTerm(item.term)}
                  onPress={() => onOpenTerm(item.term)}
                />
              </ListGroup>
            </View>
          )}
        />
      </Screen>
      {openTerm !== null && <GlossarySheet phrase={openTerm} onClose={() => setOpenTerm(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { marginHorizontal: -spacing.x1_5 },
  cell: { width: '50%', paddingHorizontal: spacing.x1_5 },
});
