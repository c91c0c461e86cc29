import { z } from 'zod/v3';
import type { DecodeResult, RecordDefinition } from './record.types';

const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });

function getCurrentVersion<Value>({ migrations = [] }: RecordDefinition<Value>): number {
  return migrations.length + 1;
}

export function createEnvelope<Value>(
  definition: RecordDefinition<Value>,
  data: Value,
): { version: number; data: Value } {
  return { version: getCurrentVersion(definition), data };
}

/** Migrates the envelope's data to the current version, then validates it. */
export function decodeEnvelope<Value>(definition: RecordDefinition<Value>, envelope: unknown): DecodeResult<Value> {
  try {
    const { version, data } = envelopeSchema.parse(envelope);
    if (version > getCurrentVersion(definition)) return { status: 'newer' };
    const pendingMigrations = definition.migrations?.slice(version - 1) ?? [];
    const migratedData = pendingMigrations.reduce((olderData, migrate) => migrate(olderData), data);
    return { status: 'valid', value: definition.schema.parse(migratedData) };
  } catch (error) {
    return {
      status: 'unreadable',
      fieldPath: error instanceof z.ZodError ? error.issues[0]?.path.join('.') : undefined,
    };
  }
}

export function encodeRecord<Value>(definition: RecordDefinition<Value>, value: Value): string {
  return JSON.stringify(createEnvelope(definition, value));
}

export function decodeRecord<Value>(definition: RecordDefinition<Value>, text: string): DecodeResult<Value> {
  try {
    return decodeEnvelope(definition, JSON.parse(text));
  } catch {
    return { status: 'unreadable' };
  }
}
