import type { z } from 'zod/v3';

/** Drops each row that fails `rowSchema`. Throws when every row fails, because the provider's format has changed. */
export function parseRows<Row>(rowSchema: z.ZodType<Row, z.ZodTypeDef, unknown>, rows: readonly unknown[]): Row[] {
  const validRows = rows.flatMap((row) => {
    const result = rowSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
  if (rows.length > 0 && validRows.length === 0) throw new Error(`None of the ${rows.length} rows matches rowSchema`);
  return validRows;
}
