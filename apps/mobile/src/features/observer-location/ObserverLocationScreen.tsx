import {
  colors,
  ListGroup,
  ListRow,
  Screen,
  Stack,
  StateView,
  Text,
  useLayout,
  useScreenContentStyle,
} from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Mascot } from '../../components/Mascot';
import { SearchHeader } from '../../components/SearchHeader';
import { getCityKey } from './cities.rules';
import { observerLocationMessages as messages } from './observer-location.messages';
import { useCityPicker } from './useCityPicker';

export function ObserverLocationScreen(): ReactElement {
  const { query, setQuery, cities, defaultLocation, chosenLocation, chooseLocation } = useCityPicker();
  const contentStyle = useScreenContentStyle();
  const { isHeaderPinned } = useLayout();

  const header = <SearchHeader title={messages.title} label={messages.search} value={query} onChangeText={setQuery} />;
  const selectedMark = (
    <View role="img" aria-label={messages.selected}>
      <CheckCircleIcon size={28} weight="fill" color={colors.foreground.success} />
    </View>
  );
  const currentChoice = (
    <Stack>
      <Text color="muted">{messages.explanation}</Text>
      <ListGroup>
        {chosenLocation && <ListRow icon={MapPinIcon} title={chosenLocation.cityName} trailing={selectedMark} />}
        <ListRow
          icon={ClockIcon}
          title={messages.automatic}
          detail={defaultLocation.cityName}
          trailing={chosenLocation ? null : selectedMark}
          onPress={() => chooseLocation(null)}
        />
      </ListGroup>
    </Stack>
  );

  return (
    <Screen isScrollable={false} header={isHeaderPinned && header}>
      <FlatList
        data={cities}
        keyExtractor={getCityKey}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Stack>
            {!isHeaderPinned && header}
            {query === '' && currentChoice}
          </Stack>
        }
        ListEmptyComponent={
          <StateView
            artwork={<Mascot pose="puzzled" size={140} />}
            title={messages.noMatchTitle}
            description={messages.noMatchText}
            action={{ label: messages.showAll, onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item: city }) => (
          <ListGroup>
            <ListRow title={city.cityName} detail={city.country} trailing={null} onPress={() => chooseLocation(city)} />
          </ListGroup>
        )}
      />
    </Screen>
  );
}
