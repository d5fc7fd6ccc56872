import { rateWithCount } from '@/components/charts/wording';
import {
  basisText,
  commonestWords,
  filterParts,
  findingWords,
  othersText,
  perGameWords,
  recordText,
  whyNoFindings,
  whyNoZones,
  zoneListTitle,
  zoneWords,
} from '@/components/player/analysis/wording';
import type { Summary } from '@/services/analysis/summary';
import { keyed, OUTCOMES } from '@/services/analysis/views';
import type { PrintPage } from '@/services/export/page';
import { joined, type Words } from '@/services/export/phrases';
import { type ReportEntry, reportPage, type ReportText } from '@/services/export/report-page';

function findingEntries({ t }: Words, { findings, commonest, zones, profile }: Summary): ReportEntry[] {
  if (findings.length === 0) {
    const counts = OUTCOMES.flatMap((outcome) => {
      const words = commonest[outcome] && commonestWords(t, outcome, commonest[outcome]);
      return words ? joined(words.title, words.evidence) : [];
    });
    return [{ heading: t('finding.none'), lines: [whyNoFindings(t, profile), ...counts] }];
  }
  return findings.map((finding) => {
    const { mark, title, sentence, scope } = findingWords(t, finding, zones.hands);
    return { heading: joined(mark, title), figure: scope, lines: [sentence] };
  });
}

const zoneLists = ({ t }: Words, { zones }: Summary): ReportText['zoneLists'] =>
  (['strong', 'weak', 'conceded'] as const).map((kind) => ({
    title: zoneListTitle(t, zones, kind),
    whyNone: whyNoZones(t, zones, kind),
    entries: zones[kind].map((listed) => {
      const { name, rate, standing, shots } = zoneWords(t, listed, zones.hands);
      return { heading: name, figure: rate, lines: [standing, shots] };
    }),
  }));

/** The Summary on one page, in the screen's own sentences. */
export function playerReport(words: Words, summary: Summary, unreadableCount: number): PrintPage {
  const { t, day, nameOf } = words;
  const { profile, biggest } = summary;
  const matches = profile.matches.map(({ match }) => match);
  const filters = filterParts(words, nameOf, profile.filter, matches).map(({ label }) => label);
  return reportPage(words, summary, {
    filter: joined(...filters) || t('report.noFilter'),
    basis: [
      joined(
        basisText(t, profile),
        recordText(t, profile.record),
        matches.length > 0 && t('report.latest', { day: day(matches[0].date) }),
      ),
      joined(othersText(t, profile), unreadableCount > 0 && t('handOut.leftOut', { count: unreadableCount })),
    ],
    findings: findingEntries(words, summary),
    sources: keyed(OUTCOMES, (outcome) =>
      biggest[outcome].map((leader) => {
        const { own, others } = perGameWords(t, leader);
        return joined(t('report.biggest', { source: t(`source.${outcome}.${leader.source}`) }), own, others);
      }),
    ),
    zoneLists: zoneLists(words, summary),
    rate: rateWithCount,
  });
}
