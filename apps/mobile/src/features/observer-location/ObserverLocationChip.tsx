import { Chip } from '@orbitling/ui';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useObserverLocation } from './useObserverLocation';

/** Names the observer's city, and opens the city list. */
export function ObserverLocationChip(): ReactElement {
  const navigation = useAppNavigation();
  const { cityName } = useObserverLocation();
  return <Chip icon={MapPinIcon} label={cityName} onPress={() => navigation.navigate('ObserverLocation')} />;
}
