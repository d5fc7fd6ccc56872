import type { RallyFacts } from '../rules/model';
import { isTakenBack, type Stamps } from './copies';

type Rallies = readonly RallyFacts[];

// Repair keeps only the point of a rally whose spot cannot be right.
const hasLostShot = (own: RallyFacts, filed: RallyFacts): boolean =>
  own.hitterId === null && filed.hitterId !== null && own.pointTo === filed.pointTo;

/**
 * The device's rallies, corrections included, and those of the file that it lacks.
 * Unless the list `hasGaps`, a lacking rally may be one that the user took back.
 */
export function mendedRallies(own: Rallies, filed: Rallies, stamps: Stamps, hasGaps: boolean): Rallies {
  const positions = new Map(filed.map(({ id }, at) => [id, at]));
  const takenBackThere = (stamps.there ?? '') > (stamps.here ?? '') ? Date.parse(stamps.there!) : -Infinity;
  const mended: RallyFacts[] = [];
  let ownOnly: RallyFacts[] = [];
  let next = 0;

  // Between two shared rallies only one copy's are taken, or a point entered on both would count twice.
  function takeUpTo(end: number): void {
    const filedOnly = filed
      .slice(next, end)
      .filter(({ createdAt }) => hasGaps || !isTakenBack(createdAt, stamps));
    const isReplaced = filedOnly.length > 0 && ownOnly.every(({ createdAt }) => createdAt <= takenBackThere);
    mended.push(...(isReplaced ? filedOnly : ownOnly));
    ownOnly = [];
  }

  for (const rally of own) {
    const at = positions.get(rally.id);
    if (at === undefined) {
      // Times are stored as gaps, so a lost row makes all later ones early.
      ownOnly.push({
        ...rally,
        createdAt: Math.max(rally.createdAt, filed[next - 1]?.createdAt ?? -Infinity),
      });
    } else if (at >= next) {
      takeUpTo(at);
      mended.push(
        hasGaps && hasLostShot(rally, filed[at]) ? filed[at] : { ...rally, createdAt: filed[at].createdAt },
      );
      next = at + 1;
    }
  }
  takeUpTo(filed.length);
  return mended;
}
