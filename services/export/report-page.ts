import type { Figure } from '../analysis/figures';
import type { Summary } from '../analysis/summary';
import { type Outcome, OUTCOMES } from '../analysis/views';
import { verdictOf, zonePercent } from '../analysis/zone-figures';
import { ROWS } from '../analysis/zones';
import { html, type Markup, type PrintPage, printPage } from './page';
import { joined, type Words } from './phrases';

export interface ReportEntry {
  heading: string;
  figure?: string;
  lines: string[];
}

/** The Summary's sentences, as the screen words them. */
export interface ReportText {
  filter: string;
  basis: string[];
  findings: ReportEntry[];
  sources: Record<Outcome, string[]>;
  zoneLists: { title: string; entries: ReportEntry[]; whyNone: string }[];
  rate: (figure: Figure) => string;
}

const VERDICT_MARKS = { strong: '▲', weak: '▼' };
/** More listed zones than this are set smaller, to stay on the page. */
const ROOMY_ZONES = 10;

const STYLE = `
  body { font-size: 8.5pt; }
  header { border-bottom: 1.5pt solid; padding-bottom: 1.5mm; }
  h1 { font-size: 16pt; line-height: 1.2; }
  h2 { font-size: 10pt; margin: 3mm 0 1mm; border-bottom: 0.5pt solid; }
  h2, .spread { display: flex; justify-content: space-between; align-items: baseline; gap: 4mm; }
  .figure { white-space: nowrap; }
  small { display: block; font-size: 7pt; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 0 8mm; }
  .entry { margin-bottom: 0.5em; break-inside: avoid; }
  .close { font-size: 7pt; }
  .close .line { display: inline-block; margin-right: 1em; }
  .court { table-layout: fixed; width: 62%; margin: auto; text-align: center; }
  .court td { height: 10.5mm; border: 0.5pt solid; position: relative; line-height: 1.15; }
  .court th { font-size: 7.5pt; font-weight: normal; }
  .court .net { border-top: 2pt solid; border-bottom: 2pt solid; }
  .court svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .bars th { text-align: left; font-weight: normal; }
  .bars th, .bars .figure { width: 1%; white-space: nowrap; padding-right: 1.5mm; }
  .bars .figure { text-align: right; padding-left: 1.5mm; }
  .bars svg { display: block; width: 97%; height: 3.2mm; overflow: visible; }
`;

// Shades are drawn, since printing drops backgrounds.
const shade = (count: number, most: number): Markup =>
  html`<svg><rect width="100%" height="100%" fill-opacity="${(0.3 * count) / most}" /></svg>`;

function bar({ count, of, others }: Figure, full: number): Markup {
  const at = (value: number): string => `${(value * 100) / Math.max(1, full)}%`;
  return html`<td>
    <svg>
      <rect y="20%" height="60%" width="${at(count)}" fill="#999" />
      ${others !== null && html`<rect x="${at(others * of)}" width="2" height="100%" />`}
    </svg>
  </td>`;
}

const entry = ({ heading, figure = '', lines }: ReportEntry): Markup =>
  html`<div class="entry">
    <p class="spread"><b>${heading}</b><span class="figure">${figure}</span></p>
    ${lines.map((line) => html`<p class="line">${line}</p>`)}
  </div>`;

function court({ t }: Words, { zones, profile }: Summary): Markup {
  function rowsOf(figures: Figure[], written: (figure: Figure) => Markup): Markup[] {
    const most = Math.max(1, ...figures.map(({ count }) => count));
    const cells = figures.map((figure) => html`<td>${shade(figure.count, most)}${written(figure)}</td>`);
    return [0, 3, 6].map(
      (first) =>
        html`<tr>
          ${cells.slice(first, first + 3)}
        </tr>`,
    );
  }
  function attackCell(figure: Figure): Markup {
    const verdict = verdictOf(figure);
    return html`<b>${verdict && VERDICT_MARKS[verdict]} ${figure.count}/${figure.of}</b>
      <small>${figure.of > 0 && `${zonePercent(figure)}%`}</small>`;
  }
  return html`<h2>${t('report.court')}</h2>
    <table class="court">
      <tr>
        <th colspan="3">${t('report.attack')}</th>
      </tr>
      ${rowsOf(zones.attack, attackCell).reverse()}
      <tr>
        <th colspan="3" class="net">${t('zones.netErrors')} ${zones.netErrors.count}</th>
      </tr>
      ${rowsOf(zones.defence, ({ count }) => html`<b>${count}</b>`)}
      <tr>
        <th colspan="3">${t(profile.hasDoubles ? 'report.defencePair' : 'report.defence')}</th>
      </tr>
    </table>
    <small>${t('report.courtKey')}</small>`;
}

const hitFrom = ({ t }: Words, summary: Summary, { rate }: ReportText): Markup =>
  html`<h2>${t('summary.hitFrom')}</h2>
    <table class="bars">
      ${ROWS.map((row) => {
        const figure = summary.hitFrom[row];
        return html`<tr>
          <th>${t(`zoneRow.${row}`)}</th>
          <td class="figure">${rate(figure)}</td>
          ${bar(figure, figure.of)}
        </tr>`;
      })}
    </table>
    <small>${t('summary.hitFromNote')}</small>`;

function shotBars({ t }: Words, { shots, skippedShots }: Summary): Markup {
  const figures = shots.flatMap(({ won, lost }) => [won, lost]);
  const most = Math.max(...figures.map(({ count, of, others }) => Math.max(count, (others ?? 0) * of)));
  const rows = shots.map(
    (row) =>
      html`<tr>
        <th>${t(`shot.${row.shot}`)}</th>
        ${OUTCOMES.map(
          (outcome) =>
            html`<td class="figure">${row[outcome].count}</td>
              ${bar(row[outcome], most)}`,
        )}
      </tr>`,
  );
  const table = html`<table class="bars">
    <tr>
      <th></th>
      <td colspan="2">${t('points.winners')}</td>
      <td colspan="2">${t('points.errors')}</td>
    </tr>
    ${rows}
  </table>`;
  return html`<h2>${t('points.byShot')}</h2>
    ${shots.length ? table : t('points.noShots')}
    <small>${skippedShots > 0 && t('summary.skipped', { count: skippedShots })}</small>
    <small>${figures.some(({ others }) => others !== null) && t('report.othersKey')}</small>`;
}

export function reportPage(words: Words, summary: Summary, text: ReportText): PrintPage {
  const { t, language } = words;
  const { name, team } = words.playerOf(summary.profile.viewer.playerId);
  const isCrowded = text.zoneLists.flatMap(({ entries }) => entries).length > ROOMY_ZONES;
  const points = OUTCOMES.map(
    (outcome) =>
      html`<div>
        <h2>${t(`points.${outcome}`)} <span>${summary.points[outcome].count}</span></h2>
        ${text.sources[outcome].map((line) => html`<p>${line}</p>`)}
      </div>`,
  );
  const zoneLists = text.zoneLists.map(
    ({ title, entries, whyNone }) =>
      html`<h2>${title}</h2>
        ${entries.length ? entries.map(entry) : whyNone}`,
  );
  return printPage({
    language,
    title: joined(t('report.title'), name),
    orientation: 'portrait',
    style: STYLE,
    body: html`<header>
        <div class="spread">
          <h1><bdi>${name}</bdi></h1>
          <span class="figure">${t('report.title')}</span>
        </div>
        <p><b>${joined(team, text.filter)}</b></p>
        ${text.basis.map((line) => html`<p>${line}</p>`)}
      </header>
      <h2>${t('report.findings')}</h2>
      ${text.findings.map(entry)}
      <div class="columns">
        ${points}
        <div>${hitFrom(words, summary, text)}${court(words, summary)}${shotBars(words, summary)}</div>
        <div class="${isCrowded && 'close'}">${zoneLists}</div>
      </div>`,
  });
}
