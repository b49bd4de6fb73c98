/** Solarized dark, with text colors lightened to a contrast of at least 4.5:1 on all three backgrounds. */
export const colors = {
  background: '#002b36',
  surface: '#073642',
  surfaceRaised: '#0f4654',
  surfaceEdge: '#00202a',
  divider: '#14495a',
  border: '#586e75',
  track: '#175868',
  scrim: 'rgba(0, 12, 16, 0.72)',

  text: '#fdf6e3',
  textSecondary: '#a7b5b5',
  textOnLight: '#00202a',
  accent: '#e3b341',
  link: '#6cb6ec',
  success: '#a9c23f',
  warning: '#f29a63',
  dangerText: '#ff8a80',

  primary: '#1d6caa',
  primaryEdge: '#15517f',
  selected: '#b58900',
  selectedEdge: '#5f4a00',
  danger: '#c42b28',
  dangerEdge: '#7d1a18',
  successEdge: '#5f7000',

  accentTint: '#1b3b37',
  accentBorder: '#62652f',
  dangerTint: '#1f353e',
  dangerBorder: '#7c5658',
} as const;

export type ColorName = keyof typeof colors;
