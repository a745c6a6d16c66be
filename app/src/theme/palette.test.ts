import { darkColors, lightColors } from './palette';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a: string, b: string) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const TEXTS = ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'underPar', 'overPar'];
const GROUNDS = ['background', 'surface', 'surfaceVariant', 'cardBand', 'selectedCell'];
const named = Object.keys(lightColors)
  .map((ground) => [`on${ground[0].toUpperCase()}${ground.slice(1)}`, ground])
  .filter(([text]) => text in lightColors && !text.endsWith('Disabled'));
const PAIRS = [
  ...named,
  ...TEXTS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
  ['placeholder', 'surface'],
  ['onHill', 'hillNear'],
  ['leader', 'hillNear'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text reads at a contrast of 4.5 in the %s theme', (_, colors) => {
  expect(PAIRS.filter(([text, ground]) => !(contrast(colors[text], colors[ground]) >= 4.5))).toEqual([]);
});
