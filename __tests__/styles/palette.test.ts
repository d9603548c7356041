import { PALETTES, STATUS_COLORS } from '../../styles/palette';

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(['light', 'dark'] as const)('%s palette', mode => {
  const colors = PALETTES[mode];

  it.each([
    ['text', 7],
    ['textSecondary', 7],
    ['primary', 4.5],
    ['placeholder', 4.5],
    ['error', 4.5],
    ['success', 4.5],
  ] as const)(
    'gives %s a contrast of at least %d on every background',
    (colorName, minContrast) => {
      const backgrounds = [colors.background, colors.surface, colors.panel, colors.primaryTint];

      expect(
        Math.min(
          ...backgrounds.map(background => calculateContrast(colors[colorName], background)),
        ),
      ).toBeGreaterThanOrEqual(minContrast);
    },
  );

  it('gives every status badge a contrast of at least 4.5', () => {
    expect(
      Math.min(...Object.values(STATUS_COLORS).map(status => calculateContrast(...status[mode]))),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
