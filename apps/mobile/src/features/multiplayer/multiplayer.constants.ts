export const MAX_PLAYER_COUNT = 8;
export const ANSWER_WINDOW_MS = 20_000;
/** How long a hosted game shows a prompt before its choices. */
export const PREVIEW_DURATION_MS = 3000;

export const HOSTED_QUESTION_COUNTS = { minimum: 5, maximum: 20, initial: 10 };
/** Per player. Every turn has its own question, so `maximum` × `MAX_PLAYER_COUNT` must fit in the smallest category. */
export const ONE_DEVICE_QUESTION_COUNTS = { minimum: 2, maximum: 7, initial: 3 };
