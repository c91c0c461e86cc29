import { Camera, CameraView } from 'expo-camera';
import { createElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScanner, ViewfinderProps } from './qr-scanner.types';

function Viewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  return createElement(CameraView, {
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
    onBarcodeScanned: ({ data }) => onScan(data),
    onMountError: onError,
    style: StyleSheet.absoluteFill,
  });
}

export function createQrScanner(): QrScanner {
  return {
    requestPermission: async () => ((await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied'),
    Viewfinder,
  };
}
