/** Colours by role, for Tailwind classes (`sideATint` is `side-a-tint`) and SVG alike. */
const light = {
  page: '#F6F6F6',
  surface: '#FFFFFF',
  sunken: '#E9EBEA',
  /** The chosen segment, on its sunken track. */
  raised: '#FFFFFF',
  line: '#E6E6E6',
  field: '#8C8D8D',
  ink: '#262627',
  soft: '#525252',
  muted: '#666666',
  /** Text on any solid colour. */
  onSolid: '#FFFFFF',
  accent: '#0C856E',
  accentInk: '#0F6B5B',
  accentTint: '#DCF9F2',
  sideA: '#0C856E',
  sideAInk: '#0F6B5B',
  sideATint: '#DCF9F2',
  sideB: '#B45A1A',
  sideBInk: '#8F4410',
  sideBTint: '#FFF1E5',
  won: '#0C856E',
  wonInk: '#206F3E',
  wonTint: '#C9F7DA',
  lost: '#C23434',
  lostInk: '#991B1B',
  lostTint: '#FEDFDF',
  danger: '#DC2626',
  notice: '#FEF0B3',
  court: '#DCF9F2',
  /** The service box or zone in question. */
  courtTarget: '#FEF0B3',
  courtLine: '#0F9D82',
  courtEdge: '#0F6B5B',
};

export type Palette = typeof light;

// Solids are light here and carry dark text, so that they also stand out as marks on a dark ground.
const dark: Palette = {
  page: '#111413',
  surface: '#1C201F',
  sunken: '#292E2D',
  raised: '#16403A',
  line: '#333938',
  field: '#7C8583',
  ink: '#F1F4F3',
  soft: '#C6CDCB',
  muted: '#A5AEAC',
  onSolid: '#0B1513',
  accent: '#3CC7A9',
  accentInk: '#72DFC7',
  accentTint: '#143A33',
  sideA: '#3CC7A9',
  sideAInk: '#72DFC7',
  sideATint: '#143A33',
  sideB: '#F09A55',
  sideBInk: '#FFBB85',
  sideBTint: '#412A17',
  won: '#3CC7A9',
  wonInk: '#8BE5AE',
  wonTint: '#173F2A',
  lost: '#F27E7E',
  lostInk: '#FFABAB',
  lostTint: '#502222',
  danger: '#F27E7E',
  notice: '#484018',
  court: '#143A33',
  courtTarget: '#1E594D',
  courtLine: '#3A9E89',
  courtEdge: '#72DFC7',
};

export const PALETTES = { light, dark };

export type Scheme = keyof typeof PALETTES;

interface HeatStep {
  fill: string;
  text: string;
}

const heatSteps = ({ surface, ink, onSolid }: Palette, tints: string[], solids: string[]): HeatStep[] => [
  ...[surface, ...tints].map((fill) => ({ fill, text: ink })),
  ...solids.map((fill) => ({ fill, text: onSolid })),
];

/** Heatmap steps from fewest to most, each with the colour of its text. */
export const HEAT = {
  light: {
    attack: heatSteps(light, ['#DCF9F2', '#6FD3BD'], ['#0C856E', '#0A5447']),
    defence: heatSteps(light, ['#FEF0F0', '#F59A9A'], ['#C23434', '#861717']),
  },
  dark: {
    attack: heatSteps(dark, ['#143A33', '#1B6B5B'], ['#31AE94', '#72DFC7']),
    defence: heatSteps(dark, ['#402020', '#853636'], ['#E06C6C', '#FFABAB']),
  },
};
