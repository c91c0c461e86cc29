export type PickedDocument = { sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type DocumentPicker = {
  /** Resolves with `null` when the user cancels. The file is not read until `readBytes` is called. */
  pickDocument: () => Promise<PickedDocument | null>;
};
