/**
 * Fisher's exact test, one-sided: the chance of `count` or more in `size`, if those and the others'
 * `othersCount` in `othersSize` were all drawn alike.
 */
export function chanceOfAtLeast(
  count: number,
  size: number,
  othersCount: number,
  othersSize: number,
): number {
  const hits = count + othersCount;
  // How much likelier k + 1 is than k. Working in ratios from the observed count needs no factorials.
  const step = (k: number): number => ((hits - k) * (size - k)) / ((k + 1) * (othersSize - hits + k + 1));
  let [atLeast, fewer] = [1, 0];
  for (let k = count, weight = 1; k < Math.min(size, hits); k++) atLeast += weight *= step(k);
  for (let k = count, weight = 1; k > Math.max(0, hits - othersSize); k--) fewer += weight /= step(k - 1);
  return atLeast / (atLeast + fewer);
}
