import { request } from 'node:http';
import sharp from 'sharp';

// A sharp pipeline, to finish with a format: plainImage().png().toBuffer().
export function plainImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function jpeg(size) {
  return plainImage(size).jpeg().toBuffer();
}

// Sends these bytes as the start of a photo, and never the rest. Gives the request, to destroy().
export function unfinishedUpload(server, { token }, bytes) {
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
    },
  });
  // Destroying a request before its reply is an error.
  upload.on('error', () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  upload.write(bytes);
  return upload;
}
