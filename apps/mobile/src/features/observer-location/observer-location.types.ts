export type ObserverLocation = {
  cityName: string;
  /** Degrees north. */
  latitude: number;
  /** Degrees east. */
  longitude: number;
  /** An IANA name such as `Australia/Sydney`. */
  timeZone: string;
};

export type Coordinates = Pick<ObserverLocation, 'latitude' | 'longitude'>;

export type City = ObserverLocation & { country: string };
