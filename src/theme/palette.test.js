import { palettes, tones } from './palette';

const SURFACES = ['screen', 'card', 'brandTint'];
const SURFACE_TEXTS = ['text', 'secondaryText', 'link', 'accent', 'success', 'warning', 'danger'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => SURFACE_TEXTS.map((text) => [text, surface])),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['link', 'selectedSegment'],
  ['onBrand', 'brand'],
  ['secondaryOnBrand', 'brand'],
  ['accentOnBrand', 'brand'],
  ['onBrand', 'controlOnBrand'],
  ['card', 'barApproved'],
  ['text', 'laneClosed'],
  ['onAction', 'action'],
  ['onDisabled', 'disabled'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palettes))('%s theme', (_, palette) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the input outline has a contrast of at least 3', () => {
    expect(getContrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});
