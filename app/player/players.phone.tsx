import { screen } from '@testing-library/react-native';
import { EVEN_HIDDEN, find, findText, launch, press, pressBack, type } from '@/testing/phone/app';
import { pointIn } from '@/testing/phone/touch';
import { matchOf, player, scripted, storedValues } from '@/testing/samples';

async function openPlayers() {
  const players = [player('A1', 'Ann'), player('B1', 'Bea', 'South'), player('twin', 'Ann', 'North')];
  const matches = [scripted(matchOf('singles', { title: 'Spring Cup', bestOf: 1 }), 'A*21')];
  await launch(await storedValues({ players, matches }));
  await press('tab-players');
}

const row = (playerId) => screen.getByTestId(`player-${playerId}`, EVEN_HIDDEN);

// Rows are recycled, so their order in the tree says nothing.
const rowsFromTop = () =>
  screen.getAllByTestId(/^player-(?!search)/).sort((a, b) => pointIn(a).y - pointIn(b).y);

async function typeByLetter(testId, text) {
  for (let length = 0; length <= text.length; length++) await type(testId, text.slice(0, length));
}

test('a team is saved as it is typed, but not while the form is refused', async () => {
  await openPlayers();
  await press('edit-player-B1');
  await type('name-input', 'Ann');
  await type('team-input', 'Nort');
  expect(row('B1')).toHaveTextContent(/^BeaNort /);
  await type('team-input', 'North');
  await findText('Player already exists');
  expect(row('B1')).toHaveTextContent(/^BeaSouth /);

  await type('name-input', '');
  await typeByLetter('team-input', 'East');
  expect(row('B1')).toHaveTextContent(/^BeaSouth /);
  await type('name-input', 'Beatrice');
  expect(row('B1')).toHaveTextContent(/^BeaEast /);

  await pressBack();
  await findText('Discard your changes?');
  await press('dialog-cancel', 'dialog-confirm');
  expect(row('B1')).toHaveTextContent(/^BeatriceEast /);
});

test('a pasted squad shows what is new, and is added with a suggested team', async () => {
  await openPlayers();
  await press('add-several');
  await type('several-input', 'Cy\nann\nDi\tEast\nEve, Flo, Gus');
  await findText(/^Line 4: /);
  expect(await find('several-add')).toBeDisabled();

  await type('several-input', 'Cy\nann\nDi\tEast');
  await type('team-input', 'nor');
  await press('suggested-team-0');
  expect(await find('several-plan')).toHaveTextContent('2 to add · 1 already here');
  await press('several-add');
  const [first, second] = rowsFromTop();
  expect(first).toHaveTextContent('CyNorth · No matchesNew');
  expect(second).toHaveTextContent('DiEast · No matchesNew');
});

test('a merge is refused by naming a shared match, and else says how many matches move', async () => {
  await openPlayers();
  await press('edit-player-A1', 'merge-player', 'merge-with-B1');
  expect(await find('merge-shared-match')).toHaveTextContent(/1 Apr 2026 · Spring Cup/);
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();

  await press('dialog-cancel', 'merge-with-twin');
  expect(await find('merge-moves')).toHaveTextContent('1 match moves from Ann to Ann (North).');
  await press('dialog-confirm');
  expect(screen.queryByTestId('player-A1', EVEN_HIDDEN)).toBeNull();
  await press('edit-player-twin', 'delete-player');
  await findText(/This player is in 1 match/);
});

test('a player added from New Match is hidden by neither the search nor the team filter', async () => {
  await openPlayers();
  await press('team-filter', 'team-0');
  await type('player-search', 'ann');
  await press('tab-matches', 'new-match', 'slot-A1', 'picker-add');
  await type('name-input', 'Zoe');
  await press('dialog-confirm', 'sheet-close', 'back', 'dialog-confirm', 'tab-players');
  const rows = rowsFromTop();
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/^Zoe/);
  expect(await find('edit-player-twin')).toHaveAccessibleName('Edit Ann (North)');
});

test("a player's matches are one tap from their analysis, and each opens", async () => {
  await openPlayers();
  await press('player-B1', 'their-matches', 'match-match');
  expect(await find('winner')).toHaveTextContent(/Ann/);
});
