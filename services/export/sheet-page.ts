import { type MatchRecord, type Side, SIDES } from '../rules/model';
import { gamesInResult } from '../rules/progress';
import { playersOn, scoreOf } from '../rules/sides';
import { html, type Markup, type PrintPage, printPage } from './page';
import { joined, resultRemark, sideNames, type Words } from './phrases';
import {
  gamesOnSheet,
  type GameSheet,
  layOutSheet,
  marksIn,
  type SheetColumn,
  type SheetRow,
  SPANS,
  squaresOf,
} from './sheet';
import { playingTimes } from './times';

/** A game of 23–21 still fits on one band. */
const SQUARES = 48;
const LONG_NAME = 16;

const STYLE = `
  header { display: flex; align-items: baseline; gap: 4mm; }
  h1 { font-size: 13pt; flex: 1; }
  small { font-size: 7pt; font-weight: normal; }
  .facts { display: flex; gap: 8mm; margin: 0.5mm 0 1.5mm; }
  .facts p:first-child { flex: 1; }
  .facts span { display: inline-block; min-width: 16mm; border-bottom: 0.5pt solid; text-align: center; }
  th, td { border: 0.5pt solid #777; text-align: center; font-weight: normal; }
  .sides th { font-size: 7pt; white-space: nowrap; }
  .sides .number { width: 6.5%; }
  .sides .text { text-align: left; padding: 0.3mm 1.5mm; }
  .sides .long { font-size: 7pt; }
  .won { font-weight: bold; }
  .outcome { display: flex; flex-wrap: wrap; gap: 0 12mm; margin-top: 1.5mm; }
  section { break-inside: avoid; }
  h2 { font-size: 8pt; margin-top: 2.5mm; }
  .grid { table-layout: fixed; border: 1.5pt solid; font-size: 8.5pt; line-height: 1; }
  .grid + .grid { margin-top: 1mm; }
  .grid .net { border-top: 1.5pt solid; }
  .grid td { white-space: nowrap; position: relative; }
  .grid .name { width: 18%; text-align: left; padding: 0 1mm; }
  .grid .long { font-size: 6.5pt; }
  .grid .role { font-weight: bold; border-right: 1.5pt solid; }
  .grid .interval { border-right: 2.5pt solid; }
  .grid svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .circled { width: 8.8mm; height: 8.8mm; margin: auto; padding: 0.7mm 1.8mm; border: 1pt solid; border-radius: 50%;
    font-weight: bold; line-height: 3.3mm; }
  .circled p + p { border-top: 0.5pt solid; }
  .key { margin-top: 1mm; }
  .key small { margin-right: 5mm; }
  footer { break-inside: avoid; break-before: avoid; }
  .signatures { display: flex; gap: 10mm; margin-top: 9mm; }
  .signatures p { flex: 1; border-bottom: 0.5pt solid; font-size: 8pt; }
`;

const typed = (text: string): Markup =>
  html`<p class="${text.length > LONG_NAME && 'long'}"><bdi>${text || '\u00A0'}</bdi></p>`;

function heading({ t, day }: Words, record: MatchRecord): Markup {
  const { title, date, format, pointsPerGame, cap, bestOf } = record.match;
  const { start, end } = playingTimes(record);
  const system = t(`scoreSheet.bestOf${bestOf}`, { points: pointsPerGame, cap });
  return html`<header>
      <h1><bdi>${title || t('scoreSheet.title')}</bdi></h1>
      <p>${title && t('scoreSheet.title')}</p>
    </header>
    <div class="facts">
      <p>${joined(day(date), t(`format.${format}`), system)}</p>
      <p>${t('scoreSheet.start')} <span>${start}</span></p>
      <p>${t('scoreSheet.end')} <span>${end}</span></p>
    </div>`;
}

function result(words: Words, record: MatchRecord): Markup {
  const { t, playerOf } = words;
  const { match, gamesWon } = record;
  const games = gamesInResult(record).map(({ game }) => game);
  function line(side: Side): Markup {
    const players = playersOn(match, side).map(playerOf);
    const won = match.winnerSide === side && 'won';
    return html`<tr>
      <td class="text ${won}">${players.map(({ name }) => typed(name))}</td>
      <td class="text">${players.map(({ team }) => typed(team))}</td>
      ${games.map((game) => html`<td class="${game.winnerSide === side && 'won'}">${scoreOf(game, side)}</td>`)}
      <td class="${won}">${gamesWon[side]}</td>
    </tr>`;
  }
  const winner =
    match.winnerSide && t('handOut.wonBy', { names: sideNames(match, match.winnerSide, words.nameOf) });
  return html`<table class="sides">
      <tr>
        <th class="text">${t('scoreSheet.players')}</th>
        <th class="text">${t('scoreSheet.team')}</th>
        ${games.map(({ index }) => html`<th class="number">${t('match.game', { index })}</th>`)}
        <th class="number">${t('scoreSheet.gamesWon')}</th>
      </tr>
      ${SIDES.map(line)}
    </table>
    <div class="outcome">
      ${winner && html`<b>${winner}</b>`}
      <p>${joined(resultRemark(words, match), match.isGuessed && t('handOut.guessed'))}</p>
    </div>`;
}

/** A mark that covers several rows is written in the first of them. */
function cell({ t }: Words, rows: SheetRow[], at: number, column: SheetColumn): Markup | false {
  const block = (height: number, content: Markup | string | false): Markup | false =>
    at % height === 0 && html`<td rowspan="${height}" colspan="${SPANS[column.kind]}">${content}</td>`;
  switch (column.kind) {
    case 'points':
      return html`<td class="${column.intervalFollows && 'interval'}">${column.points[at]}</td>`;
    case 'gap':
      return block(rows.length / 2, '…');
    case 'extraPoints':
      return block(rows.length, html`<svg><line x1="0" y1="100%" x2="100%" y2="0" stroke="#000" /></svg>`);
    case 'result':
      return block(
        rows.length,
        html`<div class="circled">
          <p>${column.score.scoreA}</p>
          <p>${column.score.scoreB}</p>
        </div>`,
      );
    case 'ending':
      return block(
        rows.length / 2,
        rows[at].side === column.ending.side && t(`scoreSheet.${column.ending.kind}`),
      );
  }
}

function grid(words: Words, { rows, bands }: GameSheet): Markup[] {
  return bands.map((band) => {
    const unused = Array<Markup>(SQUARES - squaresOf(band).length).fill(html`<td></td>`);
    const line = ({ playerId, role }: SheetRow, at: number): Markup =>
      html`<tr class="${at === rows.length / 2 && 'net'}">
        <th class="name">${typed(words.playerOf(playerId).name)}</th>
        <td class="role">${band === bands[0] && role}</td>
        ${band.map((column) => cell(words, rows, at, column))}${unused}
      </tr>`;
    return html`<table class="grid">
      ${rows.map(line)}
    </table>`;
  });
}

export function sheetPage(words: Words, record: MatchRecord): PrintPage {
  const { t, language } = words;
  const sheets = gamesOnSheet(record).map((played) => layOutSheet(record, played, SQUARES));
  const lines = sheets.reduce((sum, { rows, bands }) => sum + rows.length * bands.length, 0);
  // Rows are set closer as they grow in number, to stay on one page.
  const rowMm = Math.max(4.6, Math.min(9, 80 / lines));
  return printPage({
    language,
    title: joined(t('scoreSheet.title'), record.match.date, record.match.title),
    orientation: 'landscape',
    style: `${STYLE} .grid tr { height: ${rowMm}mm; }`,
    body: html`${heading(words, record)}${result(words, record)}
      ${sheets.map(
        (sheet, at) =>
          html`<section>
            <h2>${t('match.game', { index: at + 1 })}</h2>
            ${grid(words, sheet)}
          </section>`,
      )}
      <footer>
        <p class="key">
          ${marksIn(sheets).map((mark) => html`<small>${t(`scoreSheet.key.${mark}`)}</small>`)}
        </p>
        <div class="signatures">
          ${(['winner', 'umpire', 'referee'] as const).map((who) => html`<p>${t(`scoreSheet.signature.${who}`)}</p>`)}
        </div>
      </footer>`,
  });
}
