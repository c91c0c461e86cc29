import { useToast } from '@orbitling/ui';
import { useState } from 'react';
import { useImageExport } from '../../components/image-export/useImageExport';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { CaptureFormat } from '../../platform/image-capture.types';
import { useServices } from '../../platform/useServices';
import { useParentGate } from '../parent-gate/useParentGate';
import type { Certificate } from '../progress/progress.types';
import { certificateMessages as messages } from './certificates.messages';
import { CertificatePaper, PAPER_PICTURE_COUNT } from './components/CertificatePaper';
import { createPrintHtml } from './print-page.rules';

const IMAGE_PIXEL_WIDTH = 2200;

type CertificateActions = {
  runningTask: keyof typeof messages.failures | null;
  isPhotoAccessDenied: boolean;
  onSave: (certificate: Certificate) => Promise<void>;
  /** Prints any number of certificates in one job. */
  onPrint: (certificates: readonly Certificate[]) => Promise<void>;
  onShare: (certificate: Certificate) => Promise<void>;
  onDismissDenied: () => void;
};

export function useCertificateActions(): CertificateActions {
  const { photoLibrary, printer, shareSheet } = useServices();
  const exportImage = useImageExport();
  const passParentGate = useParentGate();
  const showToast = useToast();
  const { runningTask, runTask } = useExclusiveTask(messages.failures);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);

  function exportPaper(format: CaptureFormat, courseId: string, certificate?: Certificate): Promise<string> {
    return exportImage({
      format,
      pixelWidth: IMAGE_PIXEL_WIDTH,
      pictureCount: PAPER_PICTURE_COUNT,
      renderContent: (width, onDisplay) => (
        <CertificatePaper courseId={courseId} certificate={certificate} width={width} onDisplay={onDisplay} />
      ),
    });
  }

  async function saveCertificate(certificate: Certificate): Promise<void> {
    if ((await photoLibrary.requestPermission()) === 'denied') {
      setIsPhotoAccessDenied(true);
      return;
    }
    await photoLibrary.saveImage(await exportPaper('png-file', certificate.courseId, certificate));
    showToast({ tone: 'success', text: messages.saved });
  }

  async function printCertificates(certificates: readonly Certificate[]): Promise<void> {
    const blankImages = new Map<string, string>();
    for (const { courseId } of certificates) {
      if (!blankImages.has(courseId)) blankImages.set(courseId, await exportPaper('jpeg-data-uri', courseId));
    }
    const outcome = await printer.printHtml(createPrintHtml(certificates, blankImages));
    if (outcome === 'cancelled') showToast({ tone: 'information', text: messages.printCancelled });
  }

  async function onShare(certificate: Certificate): Promise<void> {
    if (!(await passParentGate())) return;
    await runTask('share', async () =>
      shareSheet.shareImage(await exportPaper('png-file', certificate.courseId, certificate)),
    );
  }

  return {
    runningTask,
    isPhotoAccessDenied,
    onSave: (certificate) => runTask('save', () => saveCertificate(certificate)),
    onPrint: (certificates) => runTask('print', () => printCertificates(certificates)),
    onShare,
    onDismissDenied: () => setIsPhotoAccessDenied(false),
  };
}
