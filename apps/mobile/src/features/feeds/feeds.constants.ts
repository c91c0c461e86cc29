export const REQUEST_TIMEOUT_MS = 8000;

/** Launch Library has taken more than 12 s for a later page. */
export const LATER_PAGE_TIMEOUT_MS = 30_000;

/** A request without a connection reaches no provider, so it is repeated without a back-off. */
export const RECONNECT_INTERVAL_MS = 5000;

/** A back-off doubles with each failure, up to this multiple of the first delay. */
export const MAX_BACK_OFF_FACTOR = 8;
