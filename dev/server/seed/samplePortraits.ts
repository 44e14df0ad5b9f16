import sharp from 'sharp';
import type {Context} from '../../../server/src/context';
import {storeImage} from '../../../server/src/images/images';

const BACKGROUNDS = ['#7ccdf5', '#e89ec0', '#f5cb6b', '#6fd1a0', '#b9a2f2', '#f2a37c', '#9fb4c7'];
const SKIN_TONES = ['#f3c9a5', '#d9a074', '#efd0ad', '#a8693f', '#c68a5c'];
const HAIR_COLORS = ['#2a1f1b', '#6b3d22', '#17191d', '#a8702f'];
const SHIRT_COLORS = ['#24406b', '#7a2740', '#1f5c48', '#33363d', '#4d3d94'];

const SHORT_HAIR = 'M29 46C24 12 76 12 71 46Z';
const LONG_HAIR = 'M24 78C18 4 82 4 76 78Z';
const SIDE_FRINGE = 'M31 44C30 18 70 18 69 44C66 36 62 33 58 31C50 37 38 35 31 44Z';
const CENTER_FRINGE = 'M31 48C28 16 72 16 69 48C62 42 54 37 50 30C46 37 38 42 31 48Z';

function drawPortrait(index: number): string {
  const pickValue = (values: string[]) => values[index % values.length];
  const skin = pickValue(SKIN_TONES);
  const hair = pickValue(HAIR_COLORS);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="256" height="256">
    <rect width="100" height="100" fill="${pickValue(BACKGROUNDS)}"/>
    <path d="${pickValue([SHORT_HAIR, LONG_HAIR])}" fill="${hair}"/>
    <path d="M14 100C14 68 86 68 86 100Z" fill="${pickValue(SHIRT_COLORS)}"/>
    <rect x="42" y="58" width="16" height="26" rx="8" fill="${skin}"/>
    <ellipse cx="50" cy="47" rx="18" ry="21" fill="${skin}"/>
    <path d="${pickValue([SIDE_FRINGE, CENTER_FRINGE, SIDE_FRINGE])}" fill="${hair}"/>
    <g fill="#2a1f1b"><circle cx="43" cy="48" r="1.8"/><circle cx="57" cy="48" r="1.8"/></g>
    <path d="M44 57Q50 62 56 57" fill="none" stroke="#7a3b2e" stroke-width="1.8" stroke-linecap="round"/>
  </svg>`;
}

/** Stores a drawn stand-in for a profile photo, and returns its image id. */
export async function seedPortrait(
  context: Context,
  ownerId: string,
  index: number,
): Promise<string> {
  const png = await sharp(Buffer.from(drawPortrait(index)))
    .png()
    .toBuffer();
  return storeImage(context, ownerId, png);
}
