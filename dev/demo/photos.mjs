import { createRequire } from 'node:module';
import sharp from 'sharp';

// Microsoft's Fluent Emoji, under the MIT licence. Each is drawn on a square of 32 units.
const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji-flat/icons.json');

const GROUNDS = {
  latte: ['#F3D9B8', '#D9A470'],
  rose: ['#FFE0EA', '#FFABC6'],
  lilac: ['#E4E0FB', '#B9B0EE'],
  butter: ['#FFE8B8', '#FFC669'],
  coral: ['#FFD8CC', '#FF9E80'],
  mint: ['#DDF4E1', '#9AD7A8'],
  sky: ['#DCEFFC', '#9CCBF0'],
};

// Uploads a photo of each menu item, and gives the keys.
export function uploadPhotos(account, menuItems) {
  return Promise.all(menuItems.map((item) => uploadPhoto(account, item)));
}

async function uploadPhoto(account, item) {
  const form = new FormData();
  form.append('file', new Blob([await draw(item)], { type: 'image/jpeg' }), 'photo.jpg');
  const { key } = await account.api.post('/media', form);
  return key;
}

function draw({ emoji, ground }) {
  const [light, dark] = GROUNDS[ground];
  const drawing = `
    <svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 96 72">
      <linearGradient id="ground" x2="1" y2="1">
        <stop stop-color="${light}" />
        <stop stop-color="${dark}" offset="1" />
      </linearGradient>
      <rect width="96" height="72" fill="url(#ground)" />
      <g transform="translate(32 20)">${icons[emoji].body}</g>
    </svg>`;
  return sharp(Buffer.from(drawing)).jpeg({ quality: 95 }).toBuffer();
}
