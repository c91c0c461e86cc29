export type FeedResponse = { status: number; body: string };

export type Feed = {
  /** Sends a GET request. It resolves for every HTTP status, and rejects without a connection or when `signal` aborts. */
  sendRequest: (url: string, signal: AbortSignal) => Promise<FeedResponse>;
};
