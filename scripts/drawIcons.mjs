// Draws every icon from the mark. Run `npx tsx scripts/drawIcons.mjs` after changing it, and commit the files.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK } from '../app/src/theme/mark';
import { brand } from '../app/src/theme/palette';

/** @param {string} name */
const inApp = (name) => fileURLToPath(new URL(`../app/${name}`, import.meta.url));

/** @param {{ scale: number, ground?: string, corner?: number, plain?: boolean }} look */
function svg({ scale, ground, corner = 0, plain }) {
  const [green, pennant] = plain ? [brand.white, brand.white] : [brand.midGreen, brand.gold];
  const dots = MARK.way.map(([x, y, r]) => `<circle cx="${x}" cy="${y}" r="${r}"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="${corner}" fill="${ground ?? 'none'}"/>
  <g transform="translate(32 32) scale(${scale}) translate(-32 -32)" fill="${brand.white}">
    <path d="${MARK.green}" fill="${green}"/><path d="${MARK.pennant}" fill="${pennant}"/><path d="${MARK.stick}"/>${dots}
  </g>
</svg>
`;
}

const ground = brand.deepGreen;
// A launcher may crop an adaptive or maskable icon to a circle, so those are drawn smaller.
const ICONS = [
  { file: 'assets/icon.png', size: 1024, scale: 0.74, ground },
  { file: 'assets/adaptiveIcon.png', size: 1024, scale: 0.5 },
  { file: 'assets/monochromeIcon.png', size: 1024, scale: 0.5, plain: true },
  { file: 'assets/splash.png', size: 512, scale: 0.72 },
  { file: 'assets/notificationIcon.png', size: 96, scale: 1, plain: true },
  { file: 'public/icon-180.png', size: 180, scale: 0.74, ground },
  { file: 'public/icon-192.png', size: 192, scale: 0.74, ground, corner: 14 },
  { file: 'public/icon-512.png', size: 512, scale: 0.66, ground },
];

for (const { file, size, ...look } of ICONS) {
  await sharp(Buffer.from(svg(look)), { density: (72 * size) / 64 })
    .png({ palette: true })
    .toFile(inApp(file));
}
await writeFile(inApp('public/icon.svg'), svg({ scale: 0.86, ground, corner: 14 }));
