export type CloseApproach = {
  /** The provider's designation, such as `2026 TS` or `99942`. */
  id: string;
  name: string;
  /** An ISO instant. */
  approachAt: string;
  /** From Earth's center. */
  distanceKm: number;
  speedKmPerSecond: number;
  /** `null` when the provider gives neither a diameter nor a brightness. */
  diameterMeters: number | null;
  isDiameterMeasured: boolean;
};

/** A familiar object. Its longest side, of `sizeMeters`, spans its square image. */
export type SizeReference = { name: string; sizeMeters: number; imageAsset: string };
