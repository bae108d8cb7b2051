import { Scanner } from '@hanip/mobile/device/camera';
import { fireEvent, render, screen } from '@testing-library/react-native';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'svc:shop:secret' });

  expect(onScan).toHaveBeenCalledWith('svc:shop:secret');
});

test('looks for QR codes only, not the barcodes around a till', () => {
  render(<Scanner />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

test('lights the torch when asked', () => {
  render(<Scanner torch />);

  expect(screen.root).toHaveProp('enableTorch', true);
});

test('reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<Scanner onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'The camera is in use' });

  expect(onError).toHaveBeenCalledWith({ message: 'The camera is in use' });
});
