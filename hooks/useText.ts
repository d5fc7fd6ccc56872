import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';
import { createInstance, type TFunction } from 'i18next';
import { createStore, useStore } from 'zustand';
import { en, ja } from '@/constants/text';
import { isolated } from '@/services/export/isolate';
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
void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  initAsync: false,
  interpolation: { escape: isolated },
});

function wordingFor(language: Language): Wording {
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  // A screen asks for hundreds of texts, nearly all without values; those are looked up once.
  const plain = new Map<string, string>();
  function t(key: string, values?: object): string {
    if (values) return translate(key, values);
    if (!plain.has(key)) plain.set(key, translate(key));
    return plain.get(key)!;
  }
  return { t: t as Translate, language, day: (isoDay) => format(parseISO(isoDay), DAY_PATTERNS[language]) };
}

const current = createStore(() => wordingFor(deviceLanguage()));

/** Null follows the device. */
export function applyLanguage(chosen: Language | null): void {
  const language = chosen ?? deviceLanguage();
  if (language !== current.getState().language) current.setState(wordingFor(language));
  globalThis.document?.documentElement.setAttribute('lang', language);
}

/** Says why something was refused. Any other error from a write means that the write failed. */
export function explain(t: Translate, error: unknown): string {
  if (!(error instanceof Refusal)) return t('problem.saveFailed');
  const { value = '', count = 0, subject = 'match' } = error.detail;
  return t(`problem.${error.code}`, { value, count, subject: t(`subject.${subject}`) });
}

export function useText(): Wording {
  return useStore(current);
}
