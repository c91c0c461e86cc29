import { IconButton } from '@orbitling/ui';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactElement } from 'react';
import { readAloudMessages as messages } from './read-aloud.messages';
import type { ReadAloud } from './useReadAloud';

export function ReadAloudButton({ readAloud: { isSpeaking, onToggle } }: { readAloud: ReadAloud }): ReactElement {
  return (
    <IconButton
      icon={isSpeaking ? StopIcon : SpeakerHighIcon}
      weight="fill"
      isPrimary={isSpeaking}
      label={isSpeaking ? messages.stop : messages.start}
      onPress={onToggle}
    />
  );
}
