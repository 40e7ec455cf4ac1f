// axe cannot judge text on a gradient, so the ratios are worked out from the theme.
import { colours, gradients, statusColours, toneColours } from '@/theme';

const AA_TEXT = 4.5;
const STEPS = [0, 0.25, 0.5, 0.75, 1];

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** A gradient's stops and the blends between them, which can be darker than either. */
function shadesOf(ground) {
  const stops = (gradients[ground] ?? [colours[ground], colours[ground]]).map(channels);
  return stops
    .slice(1)
    .flatMap((to, index) => STEPS.map((step) => stops[index].map((from, part) => from + (to[part] - from) * step)));
}

/** Each ground that the components write on, with the colours of that text. */
const TEXT_ON = {
  ground: ['ink'],
  feature: ['paper', 'amber'],
  button: ['ink'],
  cornerCircle: ['paper', 'amber'],
  paper: ['ink', 'muted', 'deepTeal', 'red', 'green'],
  well: ['ink', 'muted'],
  ink: ['paper'],
  red: ['paper'],
  tealWash: ['ink'],
  amberWash: ['ink', 'muted', 'red', 'green'],
  redWash: ['red'],
};

const PAIRS = [
  ...Object.entries(TEXT_ON).flatMap(([ground, texts]) => texts.map((text) => [text, ground])),
  ...Object.values(statusColours).map(({ text, fill }) => [text, fill]),
  ...Object.values(toneColours).flatMap(({ icon, fill }) => [
    ['ink', fill],
    [icon, fill],
  ]),
];

test('the formula gives the known ratios', () => {
  expect(contrast(channels('#000000'), channels('#FFFFFF'))).toBeCloseTo(21);
  expect(contrast(channels('#777777'), channels('#FFFFFF'))).toBeCloseTo(4.48);
});

test.each(PAIRS)('%s on %s meets WCAG AA', (text, ground) => {
  const worst = Math.min(...shadesOf(ground).map((shade) => contrast(channels(colours[text]), shade)));
  expect(worst).toBeGreaterThanOrEqual(AA_TEXT);
});
