import { CIRCUIT_COLORS } from '../../src/domain/model/recordDefaults';
import { RAISED_TONES } from '../../src/ui/components/RaisedPressable';
import { colors } from '../../src/ui/theme/colors';
import { getContrastRatio, getReadableTextColor, MIN_TEXT_CONTRAST } from '../../src/ui/theme/contrast';

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'link', 'success', 'warning', 'dangerText'] as const;
const BACKGROUNDS = ['background', 'surface', 'surfaceRaised', 'accentTint', 'dangerTint'] as const;

it.each(BACKGROUNDS)('every text color is readable on %s', (background) => {
  expect(
    TEXT_COLORS.filter((name) => getContrastRatio(colors[name], colors[background]) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
});

it.each(Object.entries(RAISED_TONES))('the content of a %s control is readable', (_, { face, content }) => {
  expect(getContrastRatio(colors[content], colors[face])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each([...CIRCUIT_COLORS, '#000', '#777777', '#ff0000', '#002b36'])(
  'badge text is readable on %s',
  (color) => {
    expect(getContrastRatio(getReadableTextColor(color), color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
