// Renders the launcher, notification and launch images from the logo.
import path from 'node:path';
import { launchChromium } from '../dev/preview/launchChromium.js';
import { LAUNCH_LOGO_SIZE, LOGO } from '../src/theme/logo.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Doorstep/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function drawTile(radius) {
  return `<rect width="${LOGO.size}" height="${LOGO.size}" rx="${radius}" fill="${LOGO.tileColor}"/>`;
}

function drawMark(houseColor, checkColor) {
  return `<path d="${LOGO.housePath}" fill="${houseColor}"/>
    <path d="${LOGO.checkPath}" fill="none" stroke="${checkColor}" stroke-width="${LOGO.checkStrokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

const MARK = drawMark(LOGO.houseColor, LOGO.checkColor);
const TILE = drawTile(LOGO.tileRadius) + MARK;
const CIRCLE = drawTile(LOGO.size / 2) + MARK;

// Android tints these by their alpha channel, so the check mark is cut out.
const SILHOUETTE = `<mask id="mark">${drawMark('white', 'black')}</mask>
  <path d="${LOGO.housePath}" fill="white" mask="url(#mark)"/>`;

// `size` is in dp and `margin` in logo units. A launcher shows at most the
// middle two thirds of an adaptive icon's layer.
const ANDROID_IMAGES = [
  { name: 'mipmap/ic_launcher', shapes: TILE, size: 48, margin: 5 },
  { name: 'mipmap/ic_launcher_round', shapes: CIRCLE, size: 48, margin: 5 },
  {
    name: 'mipmap/ic_launcher_foreground',
    shapes: MARK,
    size: 108,
    margin: 30,
  },
  {
    name: 'mipmap/ic_launcher_monochrome',
    shapes: SILHOUETTE,
    size: 108,
    margin: 30,
  },
  {
    name: 'drawable/ic_notification',
    shapes: SILHOUETTE,
    size: 24,
    margin: -12,
  },
  { name: 'drawable/launch_logo', shapes: TILE, size: LAUNCH_LOGO_SIZE },
];

const IMAGES = [
  ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
    ANDROID_IMAGES.map(({ name, size, ...image }) => ({
      ...image,
      file: `${ANDROID_DIRECTORY}/${name.replace('/', `-${density}/`)}.png`,
      sizePx: size * scale,
    })),
  ),
  ...[2, 3].map(scale => ({
    file: `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    shapes: TILE,
    sizePx: LAUNCH_LOGO_SIZE * scale,
  })),
  {
    // Xcode derives the other sizes. The App Store refuses an alpha channel.
    file: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    shapes: drawTile(0) + MARK,
    sizePx: 1024,
    isOpaque: true,
  },
];

async function renderImage(page, image) {
  const { file, shapes, sizePx, margin = 0, isOpaque = false } = image;
  const extent = LOGO.size + 2 * margin;
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<svg style="position: fixed; inset: 0" width="${sizePx}" height="${sizePx}"
      viewBox="${-margin} ${-margin} ${extent} ${extent}">${shapes}</svg>`,
  );
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, file),
    omitBackground: !isOpaque,
  });
}

const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await renderImage(page, image);
  }
} finally {
  await browser.close();
}
console.log(`Rendered ${IMAGES.length} images.`);
