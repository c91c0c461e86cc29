import { spacing, Text } from '@orbitling/ui';
import { createElement, useEffect, type ReactElement } from 'react';
import type { QrScanner, ViewfinderProps } from '../src/platform/qr-scanner.types';
import type { FakeContext } from './fake-context.types';
import { createFakePermission } from './permission.fake';

export type FakeQrScanner = QrScanner & {
  /** Holds a QR code with `text` in front of the camera. */
  showCode: (text: string) => void;
};

/** The camera reports a code once per frame. */
const FRAME_COUNT = 3;

export function createFakeQrScanner({ options }: FakeContext): FakeQrScanner {
  const scanListeners = new Set<ViewfinderProps['onScan']>();
  const permission = createFakePermission(
    '"Orbitling" would like to access the camera',
    () => options.getState().camera,
  );

  function Viewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
    useEffect(() => {
      if (options.getState().camera === 'failing') onError();
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onError, onScan]);
    return createElement(
      Text,
      {
        variant: 'caption',
        color: 'muted',
        align: 'center',
        style: { margin: 'auto', padding: spacing.x8 },
      },
      'Press F2 to show a code',
    );
  }

  return {
    requestPermission: permission.request,
    Viewfinder,
    showCode: (text) => {
      for (let index = 0; index < FRAME_COUNT; index += 1) scanListeners.forEach((onScan) => onScan(text));
    },
  };
}
