import { z } from 'zod/v3';
import type { RecordDefinition } from '../../platform/records/record.types';
import { getProfileKey } from '../profiles/profile-key.rules';

const bookmarksSchema = z.record(z.number().int().min(0));

/** By lesson id: the index of the page that was open last. */
export function getBookmarksRecord(profileId: string): RecordDefinition<Record<string, number>> {
  return { key: getProfileKey(profileId, 'bookmarks'), schema: bookmarksSchema, initialValue: {} };
}
