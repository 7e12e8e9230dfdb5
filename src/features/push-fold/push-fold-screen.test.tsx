import { screen } from '@testing-library/react-native';
import { mergeDeep } from 'remeda';

import { parseTable } from '@test/support/create-situation';
import { getStepperValue, openSheet, pressButton, selectOption } from '@test/support/gestures';
import { renderWithSituation } from '@test/support/render-app';

const AGAINST_RIICHI = {
  discardCount: 9,
  counts: { winningTileCount: 6 },
  opponents: { left: { state: 'riichi' } },
};
const NO_THREAT = { left: { state: 'normal' } };

function renderPushFold(overrides = {}) {
  return renderWithSituation(mergeDeep(AGAINST_RIICHI, overrides), '/push-fold');
}

function listPlanNames() {
  return screen
    .getAllByLabelText(/[Dd]eal in \d+%$/)
    .map(({ props }) => props.accessibilityLabel.split(':')[0]);
}

describe('navigation', () => {
  it('opens from the verdict of the result card', async () => {
    await renderWithSituation(AGAINST_RIICHI);

    await pressButton(/^Push or fold: /);

    expect(screen.getByRole('header', { name: 'Push or fold' })).toBeOnTheScreen();
  });

  it.each([
    ['Tile target', { counts: { mode: 'target' } }],
    ['a linked hand', parseTable('234m406p12345s11z')],
  ])('redirects to the Calculator for %s', async (_description, situation) => {
    await renderWithSituation(situation, '/push-fold');

    expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
  });

  it('explains suji with tile pictures in the info sheet', async () => {
    await renderPushFold();

    await openSheet(/^How to read this/);

    expect(screen.getByRole('image', { name: '1 man, 7 man' })).toBeOnTheScreen();
  });
});

describe('plans', () => {
  it.each([
    ['Closed', ['Riichi', 'Dama', 'Fold']],
    ['Open', ['Push', 'Fold']],
    ['In riichi', ['In riichi']],
  ])('of %s are %j, best first', async (status, expectedNames) => {
    await renderPushFold({ counts: { winningTileCount: 8 } });

    await selectOption(status);

    expect(listPlanNames()).toEqual(expectedNames);
  });

  it('include a Fold that can deal in', async () => {
    await renderPushFold();

    expect(screen.getByLabelText(/^Fold: −[\d,]+\. Deal in [1-9]\d?%$/)).toBeOnTheScreen();
  });

  it('are valued in rank points once the scores are entered', async () => {
    const scores = { player: 25_000, left: 25_000, across: 25_000, right: null };
    await renderPushFold({ seat: 'west', round: { scores } });

    expect(screen.getByLabelText(/^Riichi: [+−][\d.]+ pt\./)).toBeOnTheScreen();
    expect(screen.getByText(/^Push by [\d.]+ pt$/)).toBeOnTheScreen();
  });
});

describe('verdict', () => {
  it.each([
    [
      'a 1-tile wait',
      /Fold by [\d,]+\. Worth pushing from \d+ han$/,
      { counts: { winningTileCount: 1 }, assumptions: { han: 1 } },
    ],
    [
      'a 1-tile wait in riichi',
      /In riichi\. Nothing to decide/,
      { counts: { winningTileCount: 1 }, riichi: { discardCount: null } },
    ],
    [
      'a dead wait without a threat',
      /Keep tenpai\. No winning tiles left\. Tenpai still pays at a draw\.$/,
      { discardCount: 16, counts: { winningTileCount: 0 }, opponents: NO_THREAT },
    ],
    [
      'iishanten without a draw',
      /Fold by [\d,]+\. No draws remaining\.$/,
      { discardCount: 17, counts: { mode: 'iishanten' }, opponents: NO_THREAT },
    ],
    [
      'an iishanten with 1 acceptance tile',
      /Not worth pushing at any han$/,
      { discardCount: 14, counts: { mode: 'iishanten', acceptanceTileCount: 1, finalWaitTileCount: 1 } },
    ],
  ])('of %s matches %s', async (_description, expectedName, overrides) => {
    await renderPushFold(overrides);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('inputs', () => {
  it('keep the han through every hand type', async () => {
    await renderPushFold({ assumptions: { han: 0 } });

    await selectOption('In riichi');
    await selectOption('Open');
    await selectOption('Closed');

    expect(getStepperValue('Han without riichi')).toBe(0);
  });

  it('give a riichi-only hand no dama ron', async () => {
    await renderPushFold({ assumptions: { han: 1, fu: 40 } });

    await pressButton('Decrease Han without riichi');

    expect(screen.getByText('1,300 riichi')).toBeOnTheScreen();
  });

  it('score seven pairs at 25 fu', async () => {
    await renderPushFold();
    await pressButton('Hand details: 30 fu · has a yaku · any wait');

    await selectOption('25 fu');

    expect(screen.getByText('1,600 dama · 3,200 riichi')).toBeOnTheScreen();
  });

  it('raise 0 han to 1 when the hand gets a yaku', async () => {
    await renderPushFold({ assumptions: { han: 0 } });
    await pressButton(/^Hand details/);

    await pressButton('Has a yaku', 'switch');

    expect(getStepperValue('Han without riichi')).toBe(1);
  });

  it('name the selected kind of wait in their summary', async () => {
    await renderPushFold();
    await pressButton(/^Hand details/);

    await selectOption('Honor');

    expect(screen.getByText('30 fu · has a yaku · honor wait')).toBeOnTheScreen();
  });

  it('include the final wait in Iishanten', async () => {
    await renderPushFold({ counts: { mode: 'iishanten' } });

    await pressButton('Increase Final wait');

    expect(getStepperValue('Final wait')).toBe(7);
  });

  it('zero the Calculator’s ron rate for furiten, with a tag', async () => {
    await renderPushFold();
    await pressButton(/^Hand details/);

    await pressButton('Furiten', 'switch');
    await pressButton('Done');

    expect(screen.getByLabelText('Ron: 0.0%')).toBeOnTheScreen();
    expect(screen.getByText('Furiten')).toBeOnTheScreen();
  });

  it('set the tile whose risk the Calculator shows', async () => {
    await renderPushFold();

    await selectOption('Safe against all: 0.0%');
    await pressButton('Done');

    expect(screen.getByText('This tile deals in 0.0%')).toBeOnTheScreen();
    expect(screen.getByText('Assumes 3,900 · safe tile')).toBeOnTheScreen();
  });
});
