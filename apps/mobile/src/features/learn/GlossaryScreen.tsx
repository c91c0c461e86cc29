import { getGlossary } from '@orbitling/content';
import {
  ListGroup,
  ListRow,
  Screen,
  Stack,
  StateView,
  TextField,
  useLayout,
  useScreenContentStyle,
} from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';
import { RowThumbnail } from '../../components/LessonLink';
import { Mascot } from '../../components/Mascot';
import { ScreenHeader } from '../../components/ScreenHeader';
import { GlossarySheet } from './components/GlossarySheet';
import { capitalizeTerm, searchGlossary } from './glossary.rules';
import { learnMessages as messages } from './learn.messages';

export function GlossaryScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [openTerm, setOpenTerm] = useState<string | null>(null);
  const { isHeaderPinned } = useLayout();
  const contentStyle = useScreenContentStyle();

  function onOpenTerm(term: string): void {
    Keyboard.dismiss();
    setOpenTerm(term);
  }

  const header = (
    <Stack gap="x1">
      <ScreenHeader title={messages.glossary} />
      <TextField
        label={messages.glossarySearch}
        value={query}
        maxLength={60}
        returnKeyType="search"
        onChangeText={setQuery}
      />
    </Stack>
  );

  return (
    <>
      <Screen isScrollable={false} header={isHeaderPinned && header}>
        <FlatList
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
            <ListGroup>
              <ListRow
                leading={<RowThumbnail asset={item.imageAsset} />}
                title={capitalizeTerm(item.term)}
                onPress={() => onOpenTerm(item.term)}
              />
            </ListGroup>
          )}
        />
      </Screen>
      {openTerm !== null && <GlossarySheet phrase={openTerm} onClose={() => setOpenTerm(null)} />}
    </>
  );
}
