import type { ForegroundColor } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import { RocketIcon } from 'phosphor-react-native/src/icons/Rocket';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { multiplayerMessages as messages } from '../multiplayer.messages';

type ChoiceSymbol = { icon: Icon; color: ForegroundColor; name: string };

/** No red or green, which mean wrong and correct elsewhere in the app. */
const CHOICE_SYMBOLS: ChoiceSymbol[] = [
  { icon: StarIcon, color: 'primary', name: messages.shapes.star },
  { icon: PlanetIcon, color: 'information', name: messages.shapes.planet },
  { icon: MoonIcon, color: 'violet', name: messages.shapes.moon },
  { icon: RocketIcon, color: 'pink', name: messages.shapes.rocket },
];

export function getChoiceSymbol(choiceIndex: number): ChoiceSymbol {
  const symbol = CHOICE_SYMBOLS[choiceIndex];
  if (!symbol) throw new Error(`No symbol for choiceIndex ${choiceIndex}`);
  return symbol;
}
