import sharp from 'sharp';
import type {Context} from '../../../server/src/context';
import {storeImage} from '../../../server/src/images/images';

const STEM = '<path d="M47 52h6c0 12 3 18 8 23H39c5-5 8-11 8-23z"/>';

const EMBLEMS = [
  `<circle cx="50" cy="37" r="12"/><circle cx="37" cy="55" r="12"/><circle cx="63" cy="55" r="12"/><circle cx="50" cy="50" r="6"/>${STEM}`,
  `<path d="M50 23c9 12 24 20 24 32a12 12 0 0 1-24 2 12 12 0 0 1-24-2c0-12 15-20 24-32z"/>${STEM}`,
  '<path d="M50 76C40 64 25 56 25 42a13 13 0 0 1 25-4 13 13 0 0 1 25 4c0 14-15 22-25 34z"/>',
  '<path d="M50 22l22 28-22 28-22-28z"/>',
  '<path d="M26 68l-4-33 17 13 11-22 11 22 17-13-4 33z"/>',
  '<circle cx="50" cy="50" r="14"/><circle cx="50" cy="50" r="24" fill="none" stroke="#fff" stroke-width="8" stroke-dasharray="12.85 6"/>',
];

const FIRST_HUE = 240;
/** The golden angle keeps consecutive hues far apart. */
const HUE_STEP = 137.5;

/** Draws and stores a logo that differs for each `variantIndex`, and returns its image id. */
export async function seedLogo(
  context: Context,
  uploaderId: string,
  variantIndex: number,
): Promise<string> {
  const hue = Math.round(FIRST_HUE + variantIndex * HUE_STEP) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 100 100">
    <linearGradient id="ground" x2="1" y2="1">
      <stop stop-color="hsl(${hue}, 70%, 64%)"/><stop offset="1" stop-color="hsl(${hue}, 52%, 36%)"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#ground)"/>
    <g fill="#fff">${EMBLEMS[variantIndex % EMBLEMS.length]}</g>
  </svg>`;
  return storeImage(context, uploaderId, await sharp(Buffer.from(svg)).png().toBuffer());
}
