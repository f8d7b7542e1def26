import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { OUTPUT_DIRECTORY, LARGE_PHONE } from './captureScreen';

export const PIXEL_RATIO = 2;
const BEZEL_WIDTH = 6;
const BEZEL_COLOR = '#1b1530';
const CORNER_RADIUS = 44;
const GAP = 24;
const { width, height } = LARGE_PHONE;
const FRAME_WIDTH = width + 2 * BEZEL_WIDTH;
const FRAME_HEIGHT = height + 2 * BEZEL_WIDTH;

/** Writes `screenshots/<name>.png`: `screenshots` in phone frames, on a transparent background. */
export async function writePhoneLineup(screenshots: Buffer[], name: string) {
  const totalWidth = screenshots.length * (FRAME_WIDTH + GAP) - GAP;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${totalWidth} ${FRAME_HEIGHT}"
        width="${totalWidth * PIXEL_RATIO}" height="${FRAME_HEIGHT * PIXEL_RATIO}">
      <clipPath id="screen"><rect width="${width}" height="${height}" rx="${CORNER_RADIUS}"/></clipPath>
      ${screenshots.map(renderPhone).join('')}
    </svg>`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(Buffer.from(svg))
    .png({ palette: true, effort: 10, compressionLevel: 9 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

/** Returns the SVG of one phone: bezel, screen, camera cutout and home indicator. */
function renderPhone(screenshot: Buffer, index: number) {
  return `
    <g transform="translate(${index * (FRAME_WIDTH + GAP)})" fill="${BEZEL_COLOR}">
      <rect width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}" rx="${CORNER_RADIUS + BEZEL_WIDTH}"/>
      <g transform="translate(${BEZEL_WIDTH} ${BEZEL_WIDTH})" clip-path="url(#screen)">
        <image width="${width}" height="${height}" href="data:image/png;base64,${screenshot.toString('base64')}"/>
        <rect x="${width / 2 - 54}" y="10" width="108" height="30" rx="15"/>
        <rect x="${width / 2 - 66}" y="${height - 13}" width="132" height="5" rx="2.5"/>
      </g>
    </g>`;
}
