import type { MarkStyle } from '@/components/charts/Marks';
import type { Colors } from '@/components/ui/theme';
import type { Outcome } from '@/services/analysis/views';

export const HITTERS = ['own', 'opponent'] as const;

/** A point's mark on the court. It also stands beside that source's count, which is thus the legend. */
export function sourceMark(colors: Colors, hitter: (typeof HITTERS)[number], outcome: Outcome): MarkStyle {
  return outcome === 'won'
    ? { shape: 'circle', color: colors.won, hollow: hitter === 'opponent' }
    : { shape: hitter === 'own' ? 'cross' : 'triangle', color: colors.lost };
}
