import { createInstance } from 'i18next';
import { en, ja } from '@/constants/text';
import { commonestWords, findingWords, periodText, recordText } from './wording';

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
const t = i18n.getFixedT('en');

test.each([
  [
    { topic: { kind: 'shot', family: 'errors', shot: 'lob' } },
    'Lobs are 22% of their errors (28 of 126). For the others, 11%.',
    'ミスの22%がロブです（126本中28本）。他の選手は11%です。',
  ],
  [
    { topic: { kind: 'shot', family: 'winners', shot: 'net' }, isStrength: true, outweighedBy: 40 },
    'Net shots are 22% of their winners (28 of 126). For the others, 11%. The shot also cost 40 points.',
    'エースの22%がヘアピンです（126本中28本）。他の選手は11%です。ただしミスも40本あります。',
  ],
  [
    { topic: { kind: 'zone', half: 'defence', zone: 6 }, format: 'doubles' },
    'Own half, rear left (backhand): 22% of the winners against them as a pair land here (28 of 126). For the others, 11%.',
    'ペアとして決められたショットの22%が自コートのリア左（バック側）に落ちています（126本中28本）。他の選手は11%です。',
  ],
])('a finding on %j is a sentence with its evidence', (found, ...sentences) => {
  const finding = { format: 'singles', figure: { count: 28, of: 126, others: 0.11 }, ...found };
  const sentence = (language) =>
    findingWords(i18n.getFixedT(language), finding, { defence: 'right' }).sentence;
  expect(['en', 'ja'].map(sentence)).toEqual(sentences);
});

test.each([
  [['lob'], 0.11, 'Most errors: Lobs', '6 of 20 · 30%; for the others, 11%'],
  [['net', 'lob'], null, 'Most errors: Net shots, Lobs', '6 each of 20'],
  [['net', 'push', 'lob'], null, 'Most errors: No one shot leads', '6 each of 20'],
])('the commonest shots %j are a plain count', (shots, others, title, evidence) => {
  expect(commonestWords(t, 'lost', { shots, figure: { count: 6, of: 20, others } })).toEqual({
    title,
    evidence,
  });
});

test.each([
  [null, 'B', 'Until B'],
  ['A', null, 'Since A'],
  ['A', 'A', 'A'],
  ['A', 'B', 'A – B'],
])('the period from %s to %s reads "%s"', (from, to, text) => {
  expect(periodText({ t, day: String }, { from, to })).toBe(text);
});

test('a record holds its retirements, and has its walkovers apart', () => {
  const endings = { retired: { won: 1 }, disqualified: {}, walkover: { lost: 2 } };
  expect(recordText(t, { won: 5, lost: 3, unfinished: 0, endings })).toBe(
    '5 won, 3 lost (1 won by retirement) · 2 walkovers given',
  );
});
