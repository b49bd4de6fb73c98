export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, control: 10, card: 14, sheet: 20 } as const;

export const SCREEN_PADDING = spacing.lg;
export const MIN_TOUCH_SIZE = 48;
export const RAISED_EDGE_HEIGHT = 4;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
/** The font scale limit for text in a bar or drawing whose size is fixed. */
export const FIXED_LAYOUT_FONT_SCALE = 1.3;
