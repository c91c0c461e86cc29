import type { ForegroundColor } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { TriangleIcon } from 'phosphor-react-native/src/icons/Triangle';
import { multiplayerMessages as messages } from '../multiplayer.messages';

type ChoiceSymbol = { icon: Icon; color: ForegroundColor; name: string };

/** No star or moon, which a child could take for the answer, and no red or green, which mean wrong and correct. */
const CHOICE_SYMBOLS: ChoiceSymbol[] = [
  { icon: TriangleIcon, color: 'primary', name: messages.shapes.triangle },
  { icon: CircleIcon, color: 'information', name: messages.shapes.circle },
  { icon: SquareIcon, color: 'violet', name: messages.shapes.square },
  { icon: HeartIcon, color: 'pink', name: messages.shapes.heart },
];

export function getChoiceSymbol(choiceIndex: number): ChoiceSymbol {
  const symbol = CHOICE_SYMBOLS[choiceIndex];
  if (!symbol) throw new Error(`No symbol for choiceIndex ${choiceIndex}`);
  return symbol;
}
