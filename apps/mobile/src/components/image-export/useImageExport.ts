import { createContext, type ReactElement } from 'react';
import type { CaptureFormat } from '../../platform/image-capture.types';
import { useRequiredContext } from '../../platform/useRequiredContext';

type ImageExportRequest = {
  format: CaptureFormat;
  pixelWidth: number;
  /** How many pictures call `onDisplay` before the content is complete. */
  pictureCount: number;
  renderContent: (width: number, onDisplay: () => void) => ReactElement;
};

/** Draws content that is not on screen and resolves with the URI of its image. One export runs at a time. */
export type ExportImage = (request: ImageExportRequest) => Promise<string>;

export const ImageExportContext = createContext<ExportImage | null>(null);

export function useImageExport(): ExportImage {
  return useRequiredContext(ImageExportContext, 'ImageExportContext');
}
