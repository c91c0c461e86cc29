import type { DESTINATIONS, PRECISIONS, STATUSES } from './launches.constants';

export type Precision = (typeof PRECISIONS)[number];
export type LaunchStatus = (typeof STATUSES)[number];
export type Destination = (typeof DESTINATIONS)[number];

export type Launch = {
  id: string;
  /** "No earlier than", an ISO instant in UTC. Unless `precision` is `time`, it only identifies a UTC period. */
  net: string;
  precision: Precision;
  status: LaunchStatus;
  vehicleName: string;
  vehicleImageAsset: string;
  mission: string;
  /** Empty when the provider names none. */
  site: string;
  destination: Destination | null;
};

export type LaunchPage = { launches: Launch[]; nextUrl: string | null };

export type Schedule = {
  /** When the first page was last loaded, as an ISO instant. */
  updatedAt: string;
  /** When every page was last loaded. */
  completedAt: string;
  launches: Launch[];
};

export type LaunchSection = { key: string; title: string; data: Launch[] };

export type Rocket = {
  id: string;
  name: string;
  imageAsset: string;
  /** Of the version that is drawn. */
  heightMeters: number;
  origin: string;
  /** The first words of the provider's names for this rocket. */
  vehicleNames: string[];
  lessonId: string;
  story: string;
};
