// Draws the launcher icons, splash logos and web icons. Run with `npm run assets:icons`.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {SPADE_PATH} from '../src/assets/spadePath';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ASSETS = 'ios/Feltside/Images.xcassets';

const BACKGROUNDS = {
  none: '',
  square: '<rect width="100" height="100" fill="url(#felt)"/>',
  rounded: '<rect width="100" height="100" rx="22" fill="url(#felt)"/>',
};

interface IconOptions {
  pixelSize: number;
  background: keyof typeof BACKGROUNDS;
  /** The spade's height as a fraction of the image's. */
  spadeScale: number;
}

async function writeIcon(filePath: string, {pixelSize, background, spadeScale}: IconOptions) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">
      <radialGradient id="felt" cy="0.35" r="0.8">
        <stop stop-color="#1f7a58"/>
        <stop offset="1" stop-color="#0f4533"/>
      </radialGradient>
      ${BACKGROUNDS[background]}
      <path d="${SPADE_PATH}" fill="#c2e26a" transform="translate(50 49) scale(${spadeScale})"/>
    </svg>`;
  const image = sharp(Buffer.from(svg));
  if (background === 'square') {
    // The App Store rejects an icon with an alpha channel.
    image.removeAlpha();
  }
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

async function writeAndroidIcons() {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeIcon(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`, {
      pixelSize: 48 * scale,
      background: 'rounded',
      spadeScale: 0.6,
    });
    // Launchers show only the central 72 dp of an adaptive icon's 108 dp.
    await writeIcon(`${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`, {
      pixelSize: 108 * scale,
      background: 'none',
      spadeScale: 0.4,
    });
  }
  await writeIcon(`${ANDROID_RESOURCES}/drawable-xxxhdpi/splash_logo.png`, {
    pixelSize: 288 * ANDROID_DENSITIES.xxxhdpi,
    background: 'none',
    spadeScale: 0.4,
  });
}

async function writeIosIcons() {
  await writeIcon(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, {
    pixelSize: 1024,
    background: 'square',
    spadeScale: 0.6,
  });
  for (const scale of [2, 3]) {
    await writeIcon(`${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@${scale}x.png`, {
      pixelSize: 120 * scale,
      background: 'none',
      spadeScale: 0.96,
    });
  }
}

async function writeWebIcons() {
  await writeIcon('public/favicon.png', {pixelSize: 64, background: 'rounded', spadeScale: 0.72});
  const pixelSizes = {'icon-192': 192, 'icon-512': 512, 'apple-touch-icon': 180};
  for (const [name, pixelSize] of Object.entries(pixelSizes)) {
    await writeIcon(`public/${name}.png`, {pixelSize, background: 'square', spadeScale: 0.6});
  }
}

void Promise.all([writeAndroidIcons(), writeIosIcons(), writeWebIcons()]);
