import { fireEvent, screen, within } from '@testing-library/react-native';

import { openSheet, pressButton, selectOption } from '@test/support/gestures';
import {
  getLargeTile,
  getPlanCardLabel,
  listPlanRowLabels,
  renderHandTab,
  RIICHI_DECISION,
} from '@test/support/hand-tab';

const DAMA_ROW = /^Dama, Discard 7 pin/;
const LAST_ROUND = '222m44s66z [888p] [777s]; round S4; seat N; turn 9; scores 24000 32300 15000 28700';

describe('selecting a plan', () => {
  it('makes the main button play it', async () => {
    const { draft } = await renderHandTab(RIICHI_DECISION);

    await pressButton(DAMA_ROW);
    await pressButton('Discard 7 pin');

    expect(draft.situation).toMatchObject({ hand: { discardedTiles: ['7p'] }, riichi: null });
  });

  it('moves no row', async () => {
    await renderHandTab(RIICHI_DECISION);
    const rowLabels = listPlanRowLabels();

    await pressButton(DAMA_ROW);

    expect(listPlanRowLabels()).toEqual(rowLabels);
  });

  it('is reverted by a second press on its row', async () => {
    await renderHandTab(RIICHI_DECISION);
    await pressButton(DAMA_ROW);

    await fireEvent.press(screen.getByRole('button', { name: DAMA_ROW, selected: true }));

    expect(getPlanCardLabel()).toMatch(/^Riichi, Discard 7 pin, Best/);
  });

  it('survives an edit that leaves the plan available', async () => {
    await renderHandTab(RIICHI_DECISION);
    await pressButton(DAMA_ROW);

    await pressButton('Edit');
    await selectOption('Seen');
    await pressButton('South');
    await pressButton('Done');

    expect(getPlanCardLabel()).toMatch(DAMA_ROW);
  });
});

it('labels the best large tile with its risk', async () => {
  await renderHandTab(RIICHI_DECISION);

  expect(getLargeTile('7 pin')).toHaveAccessibleName(/^Discard 7 pin, Deal-in risk \d\.\d%, Best$/);
});

it.each([
  ['No yaku', '234m78p99s [123s] [456p]'],
  ['Furiten', '234678m45p23455s; discards 3p'],
  ['Yaku on one side only', '234m78p55s [234s] [456p]'],
])('tags a hand with "%s"', async (tagLabel, table) => {
  await renderHandTab(table);

  expect(within(screen.getByTestId('hand-summary')).getByText(tagLabel)).toBeOnTheScreen();
});

it('says what folding means while nobody is a threat', async () => {
  await renderHandTab('234m789p99s [123s] [456p]; turn 8');

  expect(screen.getByText('Give up and keep safe tiles')).toBeOnTheScreen();
});

describe('requests for input', () => {
  it('opens the panel of a threat without discards', async () => {
    await renderHandTab('234678m357p23455s; turn 9; across riichi');

    await pressButton('Across: enter their discards');

    expect(screen.getByRole('button', { name: 'Across: Riichi' })).toBeSelected();
  });

  it('values a hand with melds left out as open, at the assumed han', async () => {
    await renderHandTab('234m46p22s1z; turn 9; left riichi 1z');

    expect(screen.getByText('Until then, an open hand of 2 han is assumed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Riichi/ })).not.toBeOnTheScreen();
  });

  it('replaces a left-out meld with an entered one', async () => {
    await renderHandTab('234m46p22s1z; turn 9');

    await pressButton('Enter the 2 melds you left out');
    await pressButton('Red dragon');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Enter the meld you left out' })).toBeOnTheScreen();
  });

  it('sets the seat in place for a hand with a pair of winds', async () => {
    const { draft } = await renderHandTab('234678m35p234s33z');

    await pressButton('My seat: West');

    expect(draft.situation.seat).toBe('west');
  });

  it.each(['234678m35p234s11z', '234678m35p234s33z; seat S'])(
    'does not ask for the seat of %s',
    async (table) => {
      await renderHandTab(table);

      expect(screen.queryByText('Your seat?')).not.toBeOnTheScreen();
    },
  );
});

describe('plan details', () => {
  it('scores each wait for ron and tsumo', async () => {
    await renderHandTab(RIICHI_DECISION);

    await openSheet(/^Riichi, Discard 7 pin/);

    expect(screen.getByRole('button', { name: /^4 pin, 4 left/ })).toHaveAccessibleName(
      '4 pin, 4 left, Ron 8,000, 4 han 40 fu, Riichi, tanyao, 2 dora, Tsumo 8,000, 5 han, Riichi, tsumo, tanyao, 2 dora',
    );
  });

  it('gives the reason for a risk', async () => {
    await renderHandTab(RIICHI_DECISION);

    await openSheet(/^Riichi, Discard 7 pin/);

    expect(screen.getByText('Their discard')).toBeOnTheScreen();
  });

  it('marks one copy of a pressed wait as seen', async () => {
    await renderHandTab(RIICHI_DECISION);
    await openSheet(/^Riichi, Discard 7 pin/);

    await pressButton(/^4 pin, 4 left/);

    expect(screen.getByRole('button', { name: /^4 pin, 3 left/ })).toBeOnTheScreen();
  });

  it('shows no stale number between a mark and its search', async () => {
    await renderHandTab(RIICHI_DECISION);
    await openSheet(/^Riichi, Discard 7 pin/);

    await fireEvent.press(screen.getByRole('button', { name: /^4 pin, 4 left/ }));

    expect(screen.queryAllByText(/\d%|×\d|\d,\d{3}/)).toEqual([]);
  });
});

describe('placement', () => {
  it('is absent without scores', async () => {
    await renderHandTab(RIICHI_DECISION);

    expect(screen.queryByText(/1st| pt$|place/)).not.toBeOnTheScreen();
  });

  it('values plans in rank points', async () => {
    await renderHandTab(`${RIICHI_DECISION}; scores 25000 24000 25000 25000`);

    expect(getPlanCardLabel()).toMatch(/, Best, [+−]\d+\.\d pt,/);
  });

  it.each([
    ['Green dragon', 'Any win gains a place'],
    ['4 sou', 'Gains a place by ron from Right'],
  ])('says which wins on %s gain a place in the last round', async (tileName, expectedText) => {
    await renderHandTab(LAST_ROUND);

    await openSheet(/^Tenpai/);

    expect(screen.getByLabelText(new RegExp(`^${tileName}, 2 left.*${expectedText}$`))).toBeOnTheScreen();
  });
});
