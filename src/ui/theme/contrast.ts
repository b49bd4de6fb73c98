import { colors } from './colors';

export const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const BLACK = '#000000';
const WHITE = '#ffffff';

/** WCAG 2 relative luminance of a "#rgb" or "#rrggbb" color. */
function getLuminance(hexColor: string): number {
  const digits = hexColor.length === 4 ? hexColor.slice(1).replace(/./g, '$&$&') : hexColor.slice(1);
  function getChannel(offset: number): number {
    const value = parseInt(digits.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getChannel(0) + 0.7152 * getChannel(2) + 0.0722 * getChannel(4);
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns a text color that is readable on any circuit color, imported ones included. */
export function getReadableTextColor(backgroundColor: string): string {
  const isReadable = (color: string): boolean =>
    getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST;
  return [colors.textOnLight, WHITE].find(isReadable) ?? BLACK;
}

/** Returns `circuitColor` when it is visible on a raised surface, and a neutral color otherwise. */
export function getVisibleIconColor(circuitColor: string | undefined): string {
  const isVisible =
    circuitColor && getContrastRatio(circuitColor, colors.surfaceRaised) >= MIN_GRAPHIC_CONTRAST;
  return isVisible ? circuitColor : colors.textSecondary;
}
