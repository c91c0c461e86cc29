import { colors } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import type { FeedState } from './useFeed';

/** Android's ScrollView wraps itself in its refresh control, by passing it `children` and `style`. */
type FeedRefreshControlProps = Pick<ViewProps, 'children' | 'style'> & {
  feed: Pick<FeedState<unknown>, 'isRefreshing' | 'onRefresh'>;
};

export function FeedRefreshControl({ feed, ...props }: FeedRefreshControlProps): ReactElement {
  return (
    <RefreshControl
      {...props}
      refreshing={feed.isRefreshing}
      onRefresh={feed.onRefresh}
      tintColor={colors.foreground.primary}
      colors={[colors.foreground.primary]}
      progressBackgroundColor={colors.background.raised}
    />
  );
}
