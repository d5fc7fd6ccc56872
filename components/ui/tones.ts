/** The colours that text and icons come in. */
export const TONES = {
  ink: 'text-ink',
  soft: 'text-soft',
  muted: 'text-muted',
  onSolid: 'text-on-solid',
  accent: 'text-accent-ink',
  danger: 'text-lost-ink',
  won: 'text-won-ink',
  lost: 'text-lost-ink',
  A: 'text-side-a-ink',
  B: 'text-side-b-ink',
  /** The colour comes from `className` or `style`. */
  given: '',
} as const;

export type Tone = keyof typeof TONES;
