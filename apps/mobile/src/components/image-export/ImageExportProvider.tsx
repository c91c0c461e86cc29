import { colors } from '@orbitling/ui';
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/useServices';
import { ImageExportContext, type ExportImage } from './useImageExport';

const DISPLAY_TIMEOUT_MS = 10_000;

/** `displayed` resolves one frame after `onDisplay` has been called `pictureCount` times. */
function createDisplayLatch(pictureCount: number): { displayed: Promise<void>; onDisplay: () => void } {
  let remainingCount = pictureCount;
  let onComplete = (): void => {};
  const displayed = new Promise<void>((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`${remainingCount} pictures were not displayed within ${DISPLAY_TIMEOUT_MS} ms`)),
      DISPLAY_TIMEOUT_MS,
    );
    onComplete = () => {
      clearTimeout(timeoutId);
      requestAnimationFrame(() => resolve());
    };
  });
  function onDisplay(): void {
    remainingCount -= 1;
    if (remainingCount === 0) onComplete();
  }
  return { displayed, onDisplay };
}

/** Lays exported content out behind the app, where it is drawn but not seen. */
export function ImageExportProvider({ children }: { children: ReactNode }): ReactElement {
  const { imageCapture, randomSource } = useServices();
  const stageRef = useRef<View>(null);
  const [job, setJob] = useState<{ id: string; content: ReactElement } | null>(null);

  const exportImage = useCallback<ExportImage>(
    async ({ format, pixelWidth, pictureCount, renderContent }) => {
      const { displayed, onDisplay } = createDisplayLatch(pictureCount);
      setJob({
        id: randomSource.createId(),
        content: renderContent(Math.ceil(pixelWidth / PixelRatio.get()), onDisplay),
      });
      try {
        await displayed;
        if (!stageRef.current) throw new Error('The export stage is not mounted');
        return await imageCapture.captureView(stageRef.current, format);
      } finally {
        setJob(null);
      }
    },
    [imageCapture, randomSource],
  );

  return (
    <ImageExportContext value={exportImage}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.backstage]}>
        {job && (
          <View key={job.id} ref={stageRef} testID="image-export" collapsable={false} style={styles.stage}>
            {job.content}
          </View>
        )}
      </View>
      <View style={styles.app}>{children}</View>
    </ImageExportContext>
  );
}

const styles = StyleSheet.create({
  backstage: { alignItems: 'flex-start', overflow: 'hidden', pointerEvents: 'none' },
  stage: { backgroundColor: colors.background.page },
  app: { flex: 1, backgroundColor: colors.background.page },
});
