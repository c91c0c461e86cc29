import { colors, surfaces } from './colors';

const { background, foreground, stroke } = colors;

// WCAG 2.2, "relative luminance" and "contrast ratio".
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = Object.keys(foreground).filter((role) => role !== 'onPrimary' && role !== 'violet');

describe.each(['page', 'card', 'raised'])('on the %s background', (backgroundRole) => {
  test.each(TEXT_ROLES)('%s text has a contrast of at least 4.5', (role) => {
    expect(getContrast(foreground[role], background[backgroundRole])).toBeGreaterThanOrEqual(4.5);
  });

  test('a violet icon has a contrast of at least 3', () => {
    expect(getContrast(foreground.violet, background[backgroundRole])).toBeGreaterThanOrEqual(3);
  });

  test('the outline of a control has a contrast of at least 3', () => {
    expect(getContrast(stroke.control, background[backgroundRole])).toBeGreaterThanOrEqual(3);
  });
});

describe.each(['rest', 'pressed'])('in the %s state', (state) => {
  test.each([
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['default', 'selected'],
    ['primary', 'selected'],
    ['reading', 'feature'],
    ['primary', 'feature'],
    ['success', 'success'],
    ['error', 'error'],
  ])('%s text on the %s surface has a contrast of at least 4.5', (role, surface) => {
    expect(getContrast(foreground[role], surfaces[surface][state])).toBeGreaterThanOrEqual(4.5);
  });
});
