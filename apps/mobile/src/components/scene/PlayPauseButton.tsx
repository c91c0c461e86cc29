import { IconButton } from '@orbitling/ui';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ComponentProps, ReactElement } from 'react';

type PlayPauseButtonProps = Pick<ComponentProps<typeof IconButton>, 'isPrimary' | 'shape' | 'onPress'> & {
  isPlaying: boolean;
  playLabel: string;
  pauseLabel: string;
};

export function PlayPauseButton({ isPlaying, playLabel, pauseLabel, ...props }: PlayPauseButtonProps): ReactElement {
  return (
    <IconButton
      {...props}
      icon={isPlaying ? PauseIcon : PlayIcon}
      weight="fill"
      label={isPlaying ? pauseLabel : playLabel}
    />
  );
}
