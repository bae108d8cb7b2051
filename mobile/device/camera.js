import { Camera, CameraView } from 'expo-camera';

const QR_CODES_ONLY = { barcodeTypes: ['qr'] };

export const camera = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
};

// onScan fires again and again while a code stays in view.
export function Scanner({ onScan, onError, torch, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_CODES_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}
