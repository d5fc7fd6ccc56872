import { joined, rallyEnding } from '@/components/shared/wording';
import type { Translate } from '@/hooks/useText';
import type { Format } from '@/services/rules/model';
import type { Step } from '@/services/rules/steps';

export const stepCaption = (t: Translate, format: Format, { last, rallies }: Step): string =>
  last.filled
    ? joined(t('setScore.title'), t('match.filled', { count: rallies.length }))
    : joined(t('rally.number', { seq: last.seq }), rallyEnding(t, format, last));
