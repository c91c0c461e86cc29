import type { z } from 'zod/v3';

/** One stored value. It is saved as `{ version, data }`, where `version` is `migrations.length + 1`. */
export type RecordDefinition<Value> = {
  key: string;
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>;
  /** The value while nothing readable is stored. */
  initialValue: Value;
  /** `migrations[0]` converts the data of version 1 to version 2, and so on. */
  migrations?: readonly ((data: unknown) => unknown)[];
  /** The value can be fetched again, so it has no second copy and its loss is not reported. */
  isCache?: boolean;
};

export type DecodeResult<Value> =
  { status: 'valid'; value: Value } | { status: 'unreadable'; fieldPath?: string } | { status: 'newer' };

export type RecordProblem = {
  key: string;
  /**
   * `restored`: loaded from its second copy. `unreadable`: both copies are damaged. `newer`: written by a later
   * release. `unsaved`: a write threw, and the value is only in memory.
   */
  kind: 'restored' | 'unreadable' | 'newer' | 'unsaved';
};
