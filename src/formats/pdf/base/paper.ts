import type { Settings } from '../../../domain/model/settings';

/** In PostScript points, like every length in the PDF code. */
export interface Size {
  readonly width: number;
  readonly height: number;
}

export const POINTS_PER_INCH = 72;
export const PAGE_MARGIN = 36;

/** Whole points, because expo-print takes integers on Android. */
export const PAPER_SIZES: Record<Settings['paperSize'], Size> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const PAPER_NAMES: Record<Settings['paperSize'], string> = { letter: 'US Letter', a4: 'A4' };

/** Neutral grays, so that a black-and-white printer loses no information. */
export const PAPER_COLORS = {
  paper: '#ffffff',
  tint: '#f0f0f0',
  rule: '#b8b8b8',
  muted: '#505050',
  ink: '#111111',
} as const;
