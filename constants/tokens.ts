/** The one palette, for Tailwind classes and SVG alike. */
export const COLORS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  page: '#F6F6F6',
  line: '#E6E6E6',
  field: '#8C8D8D',
  ink: '#262627',
  soft: '#525252',
  muted: '#6B6B6B',
  grey: '#DCDBDB',
  danger: '#DC2626',
  teal: { 50: '#DCF9F2', 100: '#C5F5E8', 300: '#6FD3BD', 500: '#0F9D82', 600: '#0C856E', 700: '#0F6B5B' },
  orange: { 50: '#FFF1E5', 100: '#FFD9A8', 600: '#B45A1A', 700: '#8F4410' },
  green: { 100: '#A2F1C0', 700: '#206F3E' },
  red: { 50: '#FEF0F0', 100: '#FECACA', 300: '#F59A9A', 600: '#C23434', 700: '#991B1B' },
  amber: { 100: '#FEF0B3' },
} as const;

export const SIDE_COLORS = { A: COLORS.teal[600], B: COLORS.orange[600] } as const;
export const OUTCOME_COLORS = { won: COLORS.teal[600], lost: COLORS.red[600] } as const;

/** Heatmap steps from fewest to most, each with a text colour that keeps AA contrast on it. */
export const HEAT_STEPS = {
  attack: [
    { fill: COLORS.white, text: COLORS.ink },
    { fill: COLORS.teal[50], text: COLORS.ink },
    { fill: COLORS.teal[300], text: COLORS.ink },
    { fill: COLORS.teal[600], text: COLORS.white },
    { fill: COLORS.teal[700], text: COLORS.white },
  ],
  defence: [
    { fill: COLORS.white, text: COLORS.ink },
    { fill: COLORS.red[50], text: COLORS.ink },
    { fill: COLORS.red[300], text: COLORS.ink },
    { fill: COLORS.red[600], text: COLORS.white },
    { fill: COLORS.red[700], text: COLORS.white },
  ],
} as const;

export const FONTS = { regular: 'BIZUDPGothic_400Regular', bold: 'BIZUDPGothic_700Bold' } as const;

export const GUTTER = 16;
export const CARD_PADDING = 12;
export const MAX_CONTENT_WIDTH = 720;
export const SOFT_SHADOW = { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.05)' } as const;

/** Text that shares the screen with a fixed drawing follows the system's text size only this far. */
export const TIGHT_TEXT_SCALE = 1.3;
