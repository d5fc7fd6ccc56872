export const GUTTER = 16;
export const CARD_PADDING = 12;
export const MAX_CONTENT_WIDTH = 720;
export const SOFT_SHADOW = { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.05)' } as const;

/** Text that shares the screen with a fixed drawing follows the system's text size only this far. */
export const TIGHT_TEXT_SCALE = 1.3;
