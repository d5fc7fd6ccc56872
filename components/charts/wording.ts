import type { Translate } from '@/hooks/useText';
import type { Figure } from '@/services/analysis/figures';

export const percent = (share: number): string => `${Math.round(share * 100)}%`;

/** From whole numbers, so that a half always rounds up. */
export const percentOf = ({ count, of }: Figure): string => `${Math.round((count * 100) / of)}%`;

export const signed = (value: number): string => (value > 0 ? `+${value}` : value < 0 ? `−${-value}` : '±0');

export const wonOf = ({ count, of }: Pick<Figure, 'count' | 'of'>): string => `${count}/${of}`;

/** A rate always stands with its count. */
export const rateWithCount = (figure: Figure): string =>
  figure.of > 0 ? `${percentOf(figure)} (${wonOf(figure)})` : '0/0';

export const othersRate = (t: Translate, { others }: Figure): string =>
  others === null ? '' : `${t('others.name')} ${percent(others)}`;

/** For bars by shot, which cannot show a rally whose shot was skipped. */
export const skippedNote = (t: Translate, count: number): string | undefined =>
  count > 0 ? t('summary.skipped', { count }) : undefined;
