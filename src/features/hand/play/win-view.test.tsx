import { screen } from '@testing-library/react-native';

import { openSheet, pressButton, selectOption } from '@test/support/gestures';
import { getLargeTile, renderHandTab } from '@test/support/hand-tab';

/** Tanyao with a closed wait: 2 han 30 fu by tsumo, and 1 han 40 fu by ron. */
const WINNING_HAND = '234678m35p23455s+4p; seat W; turn 9';

describe('a winning hand', () => {
  it('says who pays what for a tsumo', async () => {
    await renderHandTab(WINNING_HAND);

    expect(screen.getByLabelText('The dealer pays: 1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Each non-dealer pays: 500')).toBeOnTheScreen();
  });

  it('says what the discarder pays for a ron', async () => {
    await renderHandTab(WINNING_HAND);

    await selectOption('Ron');

    expect(screen.getByLabelText('The discarder pays: 1,300')).toBeOnTheScreen();
  });

  it.each([
    ['honba 2', 'Honba: +600'],
    ['sticks 1; left riichi', 'Riichi sticks: +2,000'],
  ])('adds the bonus for "%s"', async (fields, expectedLabel) => {
    await renderHandTab(`${WINNING_HAND}; ${fields}`);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['Furiten', '234678m45p23455s+6p; discards 3p'],
    ['No yaku', '123678m35p23455s+4p'],
  ])('rejects a ron with "%s"', async (expectedTitle, table) => {
    await renderHandTab(table);

    await selectOption('Ron');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['after a kan', '678m35p23455s+4p (2222m); turn 9'],
    ['on the last draw', '234678m35p23455s+4p; turn 17'],
  ])('names the yaku that it leaves out %s', async (_name, table) => {
    await renderHandTab(table);

    expect(screen.getByText('Rinshan, chankan, haitei or houtei adds 1 han.')).toBeOnTheScreen();
  });

  it('offers its discards on request', async () => {
    await renderHandTab(WINNING_HAND);

    await pressButton('Discard instead');

    expect(getLargeTile('2 man')).toBeEnabled();
  });

  it('leads to the next round', async () => {
    await renderHandTab(WINNING_HAND);

    await openSheet('Next round');
    await pressButton(/non-dealer won/i);

    expect(screen.getByRole('button', { name: 'East 2, My seat: South' })).toBeOnTheScreen();
  });

  it('asks for the new scores in the next round', async () => {
    await renderHandTab(`${WINNING_HAND}; scores 25000 25000 25000`);
    await openSheet('Next round');
    await pressButton(/non-dealer won/i);

    await pressButton('Update the scores');

    expect(screen.getByRole('button', { name: 'Me: 25,000' })).toBeOnTheScreen();
  });
});

it('shows the discards of a complete hand without a yaku', async () => {
  await renderHandTab('234m789p99s [123s] [456p]; turn 8');

  expect(screen.getByText('No yaku, except on a kan or the last tile.')).toBeOnTheScreen();
  expect(getLargeTile('9 sou')).toBeEnabled();
});

it('scores a ron on a fourth copy that is entered in the pile of its discarder', async () => {
  await renderHandTab('234678m35p23455s; seat W; turn 9; seen 444p; across normal 1z4p');

  await pressButton('4 pin');

  expect(screen.getByLabelText('The discarder pays: 1,300')).toBeOnTheScreen();
});
