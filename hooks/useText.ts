import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from '@/constants/text/en';
import { ja } from '@/constants/text/ja';
import { type Language, LANGUAGES } from '@/services/rules/model';
import { Refusal } from '@/services/rules/refusal';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translate = TFunction;

export interface Wording {
  t: Translate;
  language: Language;
  /** A YYYY-MM-DD day as the language writes it. */
  day: (isoDay: string) => string;
}

const DAY_PATTERNS: Record<Language, string> = { en: 'd MMM yyyy', ja: 'yyyy年M月d日' };

const deviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? 'en';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: deviceLanguage(),
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** Null follows the device. */
export function applyLanguage(chosen: Language | null): void {
  const language = chosen ?? deviceLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
  globalThis.document?.documentElement.setAttribute('lang', language);
}

/** Says why something was refused. Any other error from a write means that the write failed. */
export function explain(t: Translate, error: unknown): string {
  if (!(error instanceof Refusal)) return t('problem.saveFailed');
  const { place, value = '', count = 0, subject = 'match' } = error.detail;
  const cause = t(`problem.${error.code}`, { value, count, subject: t(`subject.${subject}`) });
  return place ? t('problem.at', { cause, place }) : cause;
}

export function useText(): Wording {
  const { t } = useTranslation();
  const language = t('language') as Language;
  return { t, language, day: (isoDay) => format(parseISO(isoDay), DAY_PATTERNS[language]) };
}
