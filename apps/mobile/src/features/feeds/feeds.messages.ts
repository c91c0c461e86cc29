export const feedsMessages = {
  live: 'Live',
  loading: 'Loading live data',
  asOf: (time: string): string => `as of ${time}`,
  refresh: 'Refresh',
  noDataTitle: 'No signal',
  noDataText: 'Connect to the internet to see live data.',
  outcomes: {
    updated: 'Updated just now',
    current: 'You have the latest update',
    failed: "Can't update right now. Try again later.",
  },
};
