import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each(Object.values(themes))('keeps text readable in the $scheme theme', ({ colors, tones }) => {
  const toneNames = Object.keys(tones);
  const textNames = ['text', 'textSecondary', 'textMuted', ...toneNames];
  const pairs = [
    ...textNames.flatMap((text) =>
      ['background', 'surface', 'surfaceRaised'].map((fill) => [text, fill]),
    ),
    ...toneNames.map((tone) => [tone, `${tone}Tint`]),
    ['onBrand', 'brandFill'],
  ];

  const lowContrastPairs = pairs.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST,
  );

  expect(lowContrastPairs).toEqual([]);
});
