import { IconButton } from '@orbitling/ui';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../platform/useAppNavigation';
import { commonMessages } from './common.messages';

const ICONS = { back: ArrowLeftIcon, close: XIcon };

/** `close` leaves a flow, such as a lesson or a quiz. The first screen of the stack shows no button. */
export function BackButton({ kind = 'back' }: { kind?: keyof typeof ICONS }): ReactElement | null {
  const navigation = useAppNavigation();
  const [canGoBack] = useState(() => navigation.canGoBack());
  return canGoBack ? <IconButton icon={ICONS[kind]} label={commonMessages[kind]} onPress={navigation.goBack} /> : null;
}
