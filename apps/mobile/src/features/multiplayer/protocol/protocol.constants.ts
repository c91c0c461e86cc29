/** Increase it with any change that an earlier release cannot parse, a new quiz category included. */
export const PROTOCOL_VERSION = 1;
/** Below the ephemeral port ranges of Android and iOS, so that no outgoing connection holds it. */
export const GAME_PORT = 28_417;
