export type Clock = {
  /** The device's wall clock, which the user can change. */
  getNow: () => Date;
  /** Milliseconds since an arbitrary origin. It never moves back. */
  getMonotonicMs: () => number;
  /** An IANA name such as `Australia/Sydney`. */
  getTimeZone: () => string;
};
