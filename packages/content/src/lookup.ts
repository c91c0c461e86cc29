/** Defers `createValue` to the first call, so that a data file is not evaluated at startup. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

export function requireEntry<Entry>(entry: Entry | undefined, parameterName: string, id: string | number): Entry {
  if (entry === undefined) throw new Error(`Unknown ${parameterName} "${id}"`);
  return entry;
}
