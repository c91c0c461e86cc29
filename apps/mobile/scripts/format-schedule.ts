import type { Launch } from '../src/features/launches/launches.types';

/** The text of bundled-schedule.json, with one launch a line. The image is omitted because the app derives it. */
export function formatSchedule(launches: readonly Launch[], fetchedAt: Date): string {
  if (launches.length === 0) throw new Error('launches is empty');
  const timestamp = JSON.stringify(fetchedAt);
  const lines = launches.map((launch) => JSON.stringify({ ...launch, vehicleImageAsset: undefined }));
  return `{"updatedAt":${timestamp},"completedAt":${timestamp},"launches":[\n${lines.join(',\n')}\n]}\n`;
}
