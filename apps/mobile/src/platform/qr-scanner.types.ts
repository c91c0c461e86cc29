import type { ComponentType } from 'react';

export type ViewfinderProps = {
  /** Called again and again while a QR code is in view. */
  onScan: (text: string) => void;
  /** The camera could not start. */
  onError: () => void;
};

export type QrScanner = {
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Fills its parent with the picture of the back camera. */
  Viewfinder: ComponentType<ViewfinderProps>;
};
