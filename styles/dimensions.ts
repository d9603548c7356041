// All values are in dp.
export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { control: 10, tile: 12, card: 14, sheet: 20, capsule: 999 };

export const GUTTER = 16;
export const BORDER_WIDTH = 1.5;
export const MIN_TOUCH_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const LARGE_BUTTON_HEIGHT = 64;

export const MAX_PORTRAIT_WIDTH = 640;
export const MAX_LANDSCAPE_WIDTH = 960;
/** From this window width, screens use several panes. */
export const MULTI_PANE_MIN_WIDTH = 700;
/** Below this window height, as on a phone in landscape, pinned areas become compact. */
export const SHORT_WINDOW_MAX_HEIGHT = 500;
