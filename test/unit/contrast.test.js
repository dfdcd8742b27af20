import { palettes, tones } from '../../src/styles/colors';
import { DIAGRAM_COLORS } from '../../src/styles/diagramColors';
import { textPresets } from '../../src/styles/typography';

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...buildPairs(
    ['textPrimary', 'textSecondary', 'primary', 'warning', 'info', 'danger'],
    ['background', 'surface'],
  ),
  ...buildPairs(['onPanel', 'onPanelSecondary', 'panelAccent'], ['panel', 'panelTile']),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['textPrimary', 'primarySurface'],
  ['onPrimary', 'primary'],
  ...buildPairs(['onPanelAccent'], ['panelAccent', 'onPanel']),
];

// surface is the app's token: a diagram is drawn on a Card.
const DIAGRAM_TEXT_PAIRS = [
  ...buildPairs(['text'], ['surface', 'tag', 'ring']),
  ['note', 'surface'],
  ['onWorking', 'working'],
];

const CONTROL_PAIRS = [
  ...buildPairs(['controlBorder'], ['background', 'surface']),
  ['primaryMuted', 'surface'],
  ['panelBorder', 'panel'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (scheme, colors) => {
  it.each(DIAGRAM_TEXT_PAIRS)('gives diagram %s a contrast of 7:1 on %s', (...keys) => {
    const hexColors = keys.map((key) => DIAGRAM_COLORS[scheme][key] ?? colors[key]);

    expect(calculateContrastRatio(...hexColors)).toBeGreaterThanOrEqual(7);
  });

  it.each(TEXT_PAIRS)('gives %s text a contrast of 7:1 on %s', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      7,
    );
  });

  it.each(CONTROL_PAIRS)('gives %s a contrast of 3:1 on %s', (foreground, background) => {
    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      3,
    );
  });
});

it('defines the same keys in both palettes', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

it('defines no text preset smaller than 12', () => {
  const fontSizes = Object.values(textPresets).map(({ fontSize }) => fontSize);

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
});
