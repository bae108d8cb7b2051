import sharp from 'sharp';

// A sharp pipeline, to finish with a format: plainImage().png().toBuffer().
export function plainImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function jpeg(size) {
  return plainImage(size).jpeg().toBuffer();
}
