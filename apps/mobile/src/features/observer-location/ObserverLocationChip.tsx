import { Chip, IconButton, useLayout } from '@orbitling/ui';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useObserverLocation } from './useObserverLocation';

/** The screen's edges, two other buttons and the chip's padding, in points. */
const RESERVED_WIDTH = 184;
/** The average width of a character of the name at the default font scale, in points. */
const CHARACTER_WIDTH = 10;

/** Names the observer's city, and opens the city list. It is only a pin where an enlarged name would cover the scene. */
export function ObserverLocationChip(): ReactElement {
  const navigation = useAppNavigation();
  const { cityName } = useObserverLocation();
  const { width, fontScale, isStacked } = useLayout();
  const buttonProps = { label: cityName, onPress: () => navigation.navigate('ObserverLocation') };
  if (!isStacked) return <Chip {...buttonProps} icon={MapPinIcon} />;
  const hasRoomForName = cityName.length * CHARACTER_WIDTH * fontScale <= width - RESERVED_WIDTH;
  return hasRoomForName ? <Chip {...buttonProps} /> : <IconButton {...buttonProps} icon={MapPinIcon} weight="fill" />;
}
