import { StateView } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { StateArtwork } from '../../components/StateArtwork';
import { feedsMessages as messages } from './feeds.messages';

type FeedUnavailableProps = {
  onRetry: () => void;
  /** False in the panel under a scene. */
  hasArtwork?: boolean;
};

export function FeedUnavailable({ onRetry, hasArtwork = true }: FeedUnavailableProps): ReactElement {
  return (
    <StateView
      artwork={hasArtwork && <StateArtwork name="offline" />}
      title={messages.noDataTitle}
      description={messages.noDataText}
      action={{ label: commonMessages.tryAgain, onPress: onRetry }}
    />
  );
}
