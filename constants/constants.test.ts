import { HEAT, PALETTES } from './palette';
import { en, ja } from './text';

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`));

test('both languages have the same texts, with the same placeholders', () => {
  const placeholders = (texts) =>
    Object.fromEntries(flatten(texts).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]));
  expect(placeholders(ja)).toStrictEqual(placeholders(en));
});

test('the Japanese has no English words, and never calls a game a set', () => {
  const suspects = flatten(ja).filter(([, text]) => /[a-z]{3}|セット/.test(text.replace(/{{\w+}}/g, '')));
  expect(suspects).toEqual([]);
});

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
    const channel = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0.05);

const contrast = (one, other) =>
  Math.max(luminance(one) / luminance(other), luminance(other) / luminance(one));

describe.each(['light', 'dark'])('the %s colours', (scheme) => {
  const palette = PALETTES[scheme];
  const endingIn = (suffix) => Object.keys(palette).filter((role) => role.endsWith(suffix));
  const solids = ['accent', 'sideA', 'sideB', 'won', 'lost', 'danger'];
  const pairsBelow = (least, fronts, grounds) =>
    fronts.flatMap((front) =>
      grounds
        .filter((ground) => contrast(palette[front], palette[ground]) < least)
        .map((ground) => `${front} on ${ground}`),
    );

  test('keep any text at AA on any ground', () => {
    const grounds = ['page', 'surface', 'sunken', 'raised', 'notice', 'court', ...endingIn('Tint')];
    expect(pairsBelow(4.5, ['ink', 'soft', 'muted', ...endingIn('Ink')], grounds)).toEqual([]);
    expect(pairsBelow(4.5, ['onSolid'], [...solids, 'ink', 'soft', ...endingIn('Ink')])).toEqual([]);
  });

  test('keep marks, lines and outlines at 3:1', () => {
    expect(pairsBelow(3, solids, ['page', 'surface', 'sunken', 'court', 'courtTarget'])).toEqual([]);
    expect(pairsBelow(3, ['courtLine', 'courtEdge'], ['page', 'surface', 'court'])).toEqual([]);
    expect(pairsBelow(3, ['field'], ['page', 'surface'])).toEqual([]);
  });

  test.each(['attack', 'defence'])(
    'make each %s heat step stronger than the last, with text at AA',
    (half) => {
      const steps = HEAT[scheme][half];
      const strengths = steps.map(({ fill }) => contrast(fill, palette.surface));
      expect(strengths).toEqual([...new Set(strengths)].sort((a, b) => a - b));
      expect(steps.filter(({ fill, text }) => contrast(fill, text) < 4.5)).toEqual([]);
    },
  );
});
