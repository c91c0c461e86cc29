import { IconButton } from '@orbitling/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';
import { feedsMessages as messages } from './feeds.messages';
import type { FeedState } from './useFeed';

/** The alternative to pull to refresh, for a screen reader or a keyboard. */
export function FeedRefreshButton({
  feed,
}: {
  feed: Pick<FeedState<unknown>, 'isRefreshing' | 'onRefresh'>;
}): ReactElement {
  return (
    <IconButton
      icon={ArrowClockwiseIcon}
      label={messages.refresh}
      isDisabled={feed.isRefreshing}
      onPress={feed.onRefresh}
    />
  );
}
