import type { DocumentPicker, PickedDocument } from '../src/platform/document-picker.types';
import { IS_BROWSER } from './browser/environment';

export type FakeDocumentPicker = DocumentPicker & {
  /** What a test's user picks next. With none left, the user cancels. */
  queuedDocuments: PickedDocument[];
};

async function pickInBrowser(): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  const file = input.files?.[0];
  return file ? { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: PickedDocument[] = [];
  return {
    queuedDocuments,
    pickDocument: async () => (IS_BROWSER ? pickInBrowser() : (queuedDocuments.shift() ?? null)),
  };
}
