import { countCharacters } from '@hanip/rules';
import { mdiMapMarkerStar } from '@mdi/js';
import QRCode from 'qrcode';
import colours from '../../../shared/components/themes/colours';
import { theme } from '../../../shared/components/themes/theme';

// Every length here is in tenths of a millimetre, on a sheet of A4.
const WIDTH = 2100;
const HEIGHT = 2970;
// 300 dots an inch.
const PIXELS_PER_UNIT = 300 / 254;
const CARD = { top: 900, width: 1420, height: 1600, radius: 100 };
const CODE = { top: 930, side: 1300 };
const STEP = { maxSize: 80, maxWidth: 1900 };
const PIN_SIDE = 200;
const ICON_VIEW_BOX = 24;
const ONE_LINE_NAME_LENGTH = 16;

const titleFont = (size) => `600 ${size}px ${theme.headings.fontFamily}`;
const textFont = (weight, size) => `${weight} ${size}px ${theme.fontFamily}`;

// Gives the poster as a PNG's data address. The screen, the printer and the saved file all get this
// one picture. Its `kind` is 'counter' or 'window'. In `steps`, <strong> marks bold words.
export default async function drawPoster({ kind, headline, payload, shopName, steps }) {
  // If the title font can't be fetched, the system's is used.
  await Promise.allSettled([document.fonts.load(titleFont(100))]);
  const code = await QRCode.toCanvas(payload, { width: CODE.side * PIXELS_PER_UNIT });

  const canvas = document.createElement('canvas');
  canvas.width = Math.round(WIDTH * PIXELS_PER_UNIT);
  canvas.height = Math.round(HEIGHT * PIXELS_PER_UNIT);
  const context = canvas.getContext('2d');
  context.fillStyle = kind === 'window' ? brandGradient(context) : colours.gold;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);

  context.fillStyle = 'white';
  context.roundRect((WIDTH - CARD.width) / 2, CARD.top, CARD.width, CARD.height, CARD.radius);
  context.fill();
  context.drawImage(code, (WIDTH - CODE.side) / 2, CODE.top, CODE.side, CODE.side);

  context.fillStyle = colours.ink;
  context.textBaseline = 'middle';
  drawWordmark(context, 300);
  drawTitle(context, headline.split('\n'), { middle: 640, maxSize: 140, maxWidth: 1800 });
  drawTitle(context, splitName(shopName), { middle: 2320, maxSize: 105, maxWidth: CODE.side });
  steps.split('\n').forEach((line, index) => drawStep(context, line, 2640 + index * 115));

  return canvas.toDataURL();
}

function brandGradient(context) {
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(width / 4, 0, (width * 3) / 4, height);
  gradient.addColorStop(0, colours.orange);
  gradient.addColorStop(0.45, colours.amber);
  gradient.addColorStop(1, colours.tomato);
  return gradient;
}

function drawWordmark(context, middle) {
  context.font = titleFont(230);
  const left = (WIDTH - PIN_SIDE - context.measureText('hanip').width) / 2;
  context.fillText('hanip', left + PIN_SIDE, middle);

  context.save();
  context.translate(left, middle - PIN_SIDE / 2);
  context.scale(PIN_SIDE / ICON_VIEW_BOX, PIN_SIDE / ICON_VIEW_BOX);
  context.fill(new Path2D(mdiMapMarkerStar));
  context.restore();
}

// Centred lines, as large as fits.
function drawTitle(context, lines, { middle, maxSize, maxWidth }) {
  const widthOf = (line) => context.measureText(line).width;
  context.font = titleFont(maxSize);
  const size = maxSize * Math.min(1, maxWidth / Math.max(...lines.map(widthOf)));
  context.font = titleFont(size);

  const lineHeight = size * 1.2;
  const firstMiddle = middle - ((lines.length - 1) * lineHeight) / 2;
  lines.forEach((line, index) => {
    context.fillText(line, (WIDTH - widthOf(line)) / 2, firstMiddle + index * lineHeight);
  });
}

// A long name takes two lines. It breaks between words, or between letters if it is one word.
function splitName(name) {
  if (countCharacters(name) <= ONE_LINE_NAME_LENGTH) return [name];
  const separator = name.includes(' ') ? ' ' : '';
  const parts = separator ? name.split(separator) : [...name];
  const half = Math.ceil(parts.length / 2);
  return [parts.slice(0, half).join(separator), parts.slice(half).join(separator)];
}

function drawStep(context, line, middle) {
  const texts = line.split(/<\/?strong>/);
  context.font = textFont('bold', STEP.maxSize);
  const size =
    STEP.maxSize * Math.min(1, STEP.maxWidth / context.measureText(texts.join('')).width);

  const runs = texts.map((text, index) => {
    const font = textFont(index % 2 === 0 ? 'normal' : 'bold', size);
    context.font = font;
    return { text, font, width: context.measureText(text).width };
  });

  let left = (WIDTH - runs.reduce((sum, { width }) => sum + width, 0)) / 2;
  for (const { text, font, width } of runs) {
    context.font = font;
    context.fillText(text, left, middle);
    left += width;
  }
}
