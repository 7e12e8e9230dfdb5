import { screen } from '@testing-library/react-native';

import { parseTable } from '@test/support/create-situation';
import { finishAnimations, openSheet, openTab, pressButton } from '@test/support/gestures';
import { renderApp, restartApp } from '@test/support/render-app';
import { createDraftRecord } from '@test/support/stored-records';

function createTurn(table, tile, declaresRiichi = false) {
  return { situation: parseTable(`${table}; seat W; dora 5s`), discard: { tile, declaresRiichi } };
}

const PLAYED_TURNS = [
  createTurn('234678m34p23455s7z; turn 6', '3p'),
  createTurn('234678m45p23455s7z; turn 7; left normal 9m1z', '7z', true),
  createTurn('234678m45p23455s+1z; turn 8; riichi', '1z'),
];
const SITUATION = parseTable('234678m45p23455s; turn 8; riichi');

async function renderReview(path = '/review') {
  const app = await renderApp({
    path,
    records: { draft: createDraftRecord(SITUATION, { playedTurns: PLAYED_TURNS }) },
  });
  await finishAnimations();
  return app;
}

describe('Review', () => {
  it('leads to the Hand tab when no turn was played', async () => {
    await renderApp({ path: '/review' });

    await pressButton('Open the Hand tab');

    expect(screen.getByTestId('tile-keyboard')).toBeOnTheScreen();
  });

  it('counts the best discards among the decisions', async () => {
    await renderReview();

    expect(screen.getByLabelText(/^Best discards: 1 of 2, Points given up: \d,\d\d0$/)).toBeOnTheScreen();
  });

  it('lists the discards latest first, each decision with its grade', async () => {
    await renderReview();

    const labels = screen.getAllByHintText('Opens this position').map((row) => row.props.accessibilityLabel);
    expect(labels).toEqual([
      'Discard 8: East, In riichi, Tenpai · 8 tiles',
      'Discard 7: Red dragon, Riichi, Tenpai · 8 tiles, Best',
      expect.stringMatching(
        /^Discard 6: 3 pin, 1-shanten, 23 tiles · Furiten, −\d,\d\d0, Best: Riichi, Red dragon$/,
      ),
    ]);
  });

  it('charts one win rate for each turn', async () => {
    await renderReview();

    expect(
      screen.getByRole('image', { name: /^Win rate if you push: [\d.]+%, [\d.]+%, [\d.]+%$/ }),
    ).toBeOnTheScreen();
  });

  it('reopens a saved round with its history after a reset and a restart', async () => {
    const { storage } = await renderReview();
    await pressButton('Save round');
    await pressButton('Save');
    await openTab('Calculator');
    await pressButton('Reset');

    const { stores } = await restartApp(storage, '/saved');
    await pressButton(/3 played turns/);

    expect(stores.draft.playedTurns).toEqual(PLAYED_TURNS);
  });
});

describe('a reviewed turn', () => {
  it('shows the pile that was known then', async () => {
    await renderReview();

    await pressButton(/^Discard 7:/);

    expect(screen.getByLabelText('9 man, East')).toBeOnTheScreen();
  });

  it('marks the riichi tile and a called discard', async () => {
    const playedTurns = [createTurn('234678m45p23455s7z; turn 7; left riichi 9m^1z*8s', '7z')];

    await renderApp({ path: '/review/0', records: { draft: createDraftRecord(SITUATION, { playedTurns }) } });
    await finishAnimations();

    expect(screen.getByLabelText('9 man, Called, East, Riichi tile, 8 sou')).toBeOnTheScreen();
  });

  it('leaves the situation and the later turns unchanged', async () => {
    const { stores } = await renderReview('/review/0');

    await openSheet(/^Dama, Discard Red dragon/);

    expect(stores.draft).toMatchObject({ situation: SITUATION, playedTurns: PLAYED_TURNS });
  });

  it.each([
    ['Previous', 'Discard 6'],
    ['Next', 'Discard 8'],
  ])('steps with %s to %s', async (buttonName, expectedTitle) => {
    await renderReview('/review/1');

    await pressButton(buttonName);

    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('redirects to the list for an index out of range', async () => {
    await renderReview('/review/3');

    expect(screen.getByRole('header', { name: 'Review' })).toBeOnTheScreen();
  });
});
