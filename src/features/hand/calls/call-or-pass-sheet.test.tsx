import { screen, within } from '@testing-library/react-native';

import { parseTable } from '@test/support/create-situation';
import { openSheet, pressButton } from '@test/support/gestures';
import { renderWithSituation } from '@test/support/render-app';

/** A pon of the red dragon makes this hand tenpai with three dora; a chi leaves it without a sure yaku. */
const ONE_SHANTEN = '34m678p234s99s177z; seat S; turn 12; dora 7z';
const TRIPLET = '19m19p19s1234777z; seat S; turn 5';

async function openCalls(text, buttonName = 'Chi, pon or kan') {
  const { stores } = await renderWithSituation(parseTable(text), '/hand');
  await openSheet(buttonName);
  return stores.draft;
}

it('lists the calls that lower shanten in tile order', async () => {
  await openCalls(ONE_SHANTEN);
  const rows = within(screen.getByTestId('advancing-calls')).getAllByRole('button');

  expect(rows.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual([
    'Chi 2 man',
    'Chi 5 man',
    'Pon 9 sou',
    'Pon',
  ]);
});

it('lists every row before its result arrives', async () => {
  const { stores } = await renderWithSituation(parseTable(ONE_SHANTEN), '/hand');
  jest.spyOn(stores.evaluations, 'getResult').mockReturnValue(undefined);
  await openSheet('Chi, pon or kan');

  expect(within(screen.getByTestId('advancing-calls')).getAllByText('Calculating')).toHaveLength(4);
});

it.each([
  ['a valuable call', ONE_SHANTEN, /^Pon, Call by [\d,]+, Tenpai · 8 tiles · 7,700/],
  ['a call without a yaku', '34m678p234s99s144z; seat S; turn 4', /^Pon 9 sou, Pass by [\d,]+, .* No yaku/],
  ['rank points with scores', `${ONE_SHANTEN}; scores 25000 25000 25000`, /^Pon, Call by [\d.]+ pt/],
  ['a tile that wins by ron', '34m678p234s99s777z; seat S; turn 5', /^Chi 2 man, Ron instead/],
])('describes %s', async (_name, text, name) => {
  await openCalls(text);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('lists a call of the winning tile apart, as a furiten tenpai', async () => {
  await openCalls('234678m35p23455s; seat S; turn 5');

  expect(within(screen.getByTestId('winning-calls')).getByRole('button')).toHaveAccessibleName(
    /^Chi 4 pin, Ron instead, Tenpai · Furiten/,
  );
});

it('offers a call for tenpai after the last draw', async () => {
  await openCalls('34m678p234s99s177z; seat W; turn 17');

  expect(screen.getByRole('button', { name: /^Pon 9 sou, Call by/ })).toBeOnTheScreen();
});

it('makes a chi with one tap', async () => {
  const draft = await openCalls(ONE_SHANTEN);
  await pressButton(/^Chi 2 man/);

  expect(draft.situation.hand.melds).toEqual([
    { kind: 'chi', tiles: ['2m', '3m', '4m'], calledFrom: 'left' },
  ]);
});

it('asks whether a called five was red', async () => {
  const draft = await openCalls(ONE_SHANTEN);
  await openSheet(/^Chi 5 man/);
  await pressButton('The discarded five was red', 'switch');
  await pressButton('Chi');

  expect(draft.situation.hand.melds[0].tiles).toEqual(['3m', '4m', '0m']);
});

it('keeps a held red five through its own row', async () => {
  const draft = await openCalls('19m055p19s123456z; seat S; turn 5');
  await openSheet(/keeps red five/);
  await pressButton('Left');

  expect(draft.situation.hand.concealedTiles).toContain('0p');
});

it('asks who discarded the tile of a pon', async () => {
  const draft = await openCalls(ONE_SHANTEN);
  await openSheet(/^Pon 9 sou/);
  await pressButton('Across');

  expect(draft.situation.hand.melds[0].calledFrom).toBe('across');
});

it('asks for the new dora indicator after an open kan', async () => {
  const draft = await openCalls(`${TRIPLET}; indicators 2m`);
  await openSheet(/^Open kan/);
  await openSheet('Right');
  await pressButton('4 sou');

  expect(draft.situation.round.doraIndicators).toEqual(['2m', '4s']);
});

it('keeps a closed kan whose indicator is skipped', async () => {
  const draft = await openCalls('34m678p234s99s7777z; seat S; turn 5', 'Kan');
  await openSheet(/^Closed kan/);
  await pressButton('Skip');

  expect(draft.situation.hand.melds[0].kind).toBe('closedKan');
});

it('changes nothing on Pass', async () => {
  const draft = await openCalls(ONE_SHANTEN);
  await pressButton('Pass');

  expect(draft.canUndo).toBe(false);
});

it('reopens after a cancelled call', async () => {
  await openCalls(ONE_SHANTEN);
  await openSheet(/^Pon 9 sou/);
  await pressButton('Cancel');
  await openSheet('Chi, pon or kan');

  expect(screen.getByText('Tap a call if you made it.')).toBeOnTheScreen();
});

it('says that no call is possible', async () => {
  await openCalls('19m19p19s1234567z; seat S; turn 5');

  expect(screen.getByText('No discard makes a chi, pon or kan with this hand.')).toBeOnTheScreen();
});
