import { parse } from 'papaparse';
import type { Player } from '../rules/model';
import { comparable, identityOf } from '../rules/names';
import type { RefusalCode } from '../rules/refusal';
import { playerProblem } from '../rules/validation';

export const MAX_LINES = 1000;
// A thousand spreadsheet rows fit, further columns included.
const MAX_CHARACTERS = 200 * MAX_LINES;

const LINE_BREAK = /\r\n|[\n\r\u2028]/;
const COMMAS = /[，、､]/g;
const LIST_MARK = /^(?:[-*・･•●○■◆①-⑳]|[(（]?[\d０-９]+[.．)）:：](?![\d０-９]))\s*/;
const ROW_NUMBER = /^[\d０-９]+[.．]?$/;
const NAME_HEADINGS = ['name', 'player', 'playername', '名前', '氏名', '選手', '選手名'];

export interface PastedLine {
  /** From 1, counting blank lines too. */
  number: number;
  name: string;
  team: string;
  verdict: 'new' | 'exists' | 'repeated' | 'refused';
  /** Why it is refused. */
  problem: RefusalCode | 'severalCommas' | null;
  /** A player of the same name in another team, who may be the same person. */
  namesake?: Player;
}

/** A line's cells from the name on. With a tab in it, commas are part of the text. */
function cellsOf(line: string): string[] {
  const [text, delimiter] = line.includes('\t') ? [line, '\t'] : [line.replace(COMMAS, ','), ','];
  const { data, errors } = parse<string[]>(text, { delimiter });
  // Quotes that wrap no whole cell belong to the name.
  const cells = (errors.length ? text.split(delimiter) : data[0]).map((cell) => cell.trim());
  return ROW_NUMBER.test(cells[0]) && cells.length > 1 ? cells.slice(1) : cells;
}

/**
 * Reads one player a line, as pasted from a spreadsheet or a chat, and says what adding each would do.
 * Null if the list is too long.
 */
export function readPastedList(
  text: string,
  defaultTeam: string,
  players: readonly Player[],
): PastedLine[] | null {
  if (text.length > MAX_CHARACTERS) return null;
  const lines = text
    .split(LINE_BREAK)
    .flatMap((line, at) => (comparable(line) ? [{ line, number: at + 1 }] : []));
  if (lines.length > MAX_LINES) return null;

  const stored = new Set(players.map(identityOf));
  const namesakes = new Map(players.map((player) => [comparable(player.name), player]));
  const listed = new Set<string>();
  return lines.flatMap(({ line, number }, at): PastedLine[] => {
    const cells = cellsOf(line);
    const isHeading = at === 0 && cells.slice(0, 2).some((cell) => NAME_HEADINGS.includes(comparable(cell)));
    if (isHeading || !cells.some(Boolean)) return [];
    const details = { name: cells[0].replace(LIST_MARK, ''), team: cells[1] || defaultTeam.trim() };
    // More columns are usual in a spreadsheet, but more commas mean several names on one line.
    const hasSeveralCommas = !line.includes('\t') && cells.slice(2).some(Boolean);
    const problem = hasSeveralCommas ? 'severalCommas' : playerProblem({ id: '', ...details }, []);
    if (problem) return [{ number, ...details, verdict: 'refused', problem }];

    const identity = identityOf(details);
    const verdict = stored.has(identity) ? 'exists' : listed.has(identity) ? 'repeated' : 'new';
    listed.add(identity);
    const namesake = verdict === 'new' ? namesakes.get(comparable(details.name)) : undefined;
    return [{ number, ...details, verdict, problem, namesake }];
  });
}
