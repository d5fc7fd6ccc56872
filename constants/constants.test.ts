import { en, ja } from './text';
import { HEAT_STEPS } from './tokens';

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

test('text keeps AA contrast on every heatmap colour', () => {
  const luminance = (hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, at) => {
      const channel = parseInt(hex.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
      return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  for (const { fill, text } of Object.values(HEAT_STEPS).flat()) {
    const ratio = luminance(fill) / luminance(text);
    expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
  }
});
