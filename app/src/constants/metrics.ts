export const SPACE = { hair: 2, tight: 4, small: 8, gap: 12, page: 16, large: 24, section: 32, wide: 40 } as const;
export const RADIUS = { input: 10, button: 12, card: 16, round: 999 } as const;
export const MOTION_MS = { quick: 150, usual: 300, gentle: 600 } as const;
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 640;
/** From this window width, screens may stand side by side. */
export const DESK_WIDTH = 900;
export const WIDEST_PAGE = 1600;
