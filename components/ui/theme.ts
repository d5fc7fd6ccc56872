import { LIGHT } from '@/constants/palette';
import { HEAT_STEPS } from '@/constants/tokens';

const colors = {
  ...LIGHT,
  heat: HEAT_STEPS,
  side: {
    A: { solid: LIGHT.sideA, ink: LIGHT.sideAInk, tint: LIGHT.sideATint },
    B: { solid: LIGHT.sideB, ink: LIGHT.sideBInk, tint: LIGHT.sideBTint },
  },
};

export type Colors = typeof colors;

export const SIDE_CLASSES = {
  A: { solid: 'bg-side-a', tint: 'bg-side-a-tint', border: 'border-side-a', text: 'text-side-a-ink' },
  B: { solid: 'bg-side-b', tint: 'bg-side-b-tint', border: 'border-side-b', text: 'text-side-b-ink' },
} as const;

/** The theme's colours, for SVG and styles. Views use the classes of the same names. */
export const useColors = (): Colors => colors;
