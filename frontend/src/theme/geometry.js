export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 12, input: 14, button: 16, card: 18, gradientCard: 20, tabBar: 24, sheet: 28, full: 999 };

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 68;

/** In a wrapping Row, an amount moves to the next line before it leaves the text beside it less than this. */
export const MIN_TEXT_COLUMN_WIDTH = 120;

export const FLOATING_SHADOW = { boxShadow: '0px 6px 16px rgba(23, 39, 88, 0.14)' };
export const RAISED_SHADOW = { boxShadow: '0px 1px 3px rgba(23, 39, 88, 0.14)' };

export const TRANSITION_MS = 240;
