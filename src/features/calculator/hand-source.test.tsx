import { fireEvent, screen } from '@testing-library/react-native';
import { spy } from 'mobx';

import { parseTable } from '@test/support/create-situation';
import { finishAnimations, getStepperValue, getTab, openTab, pressButton } from '@test/support/gestures';
import { renderWithSituation } from '@test/support/render-app';

/** Waits on 3 and 6 sou, with one 3 sou in the hand. */
const TENPAI_TABLE = '234m406p12345s11z; turn 9; left riichi';

async function renderTable(text) {
  await renderWithSituation(parseTable(text));
  await finishAnimations();
}

describe('Calculator with a linked hand', () => {
  it('takes the mode and tile count from the hand', async () => {
    await renderTable('234m406p1278s11z5z; turn 5');

    expect(screen.getByRole('radio', { name: 'Iishanten' })).toBeChecked();
    expect(getStepperValue('Acceptance tiles')).toBe(12);
  });

  it('shows no earlier result while the search is pending', async () => {
    await renderTable(TENPAI_TABLE);

    await fireEvent.press(screen.getByRole('button', { name: 'Increase My discards' }));

    expect(screen.getByText('Calculating from your hand…')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/\d%/)).toEqual([]);
  });

  it('gives no ron payment for a furiten win', async () => {
    await renderTable('234678m45p23455s+3p; discards 6p');

    expect(screen.getByLabelText('Ron: Furiten')).toBeOnTheScreen();
  });

  it('names a plan short of tenpai by its shanten under a threat', async () => {
    await renderTable('234m406p1278s11z5z; turn 15; left riichi');

    expect(screen.getByText('From hand · 1-shanten')).toBeOnTheScreen();
  });

  it('opens the Hand tab from the verdict', async () => {
    await renderTable(TENPAI_TABLE);

    await pressButton(/^From hand: /);

    expect(getTab('Hand')).toBeSelected();
  });

  it('continues from the hand’s tile count when a step unlinks it', async () => {
    await renderTable(TENPAI_TABLE);

    await pressButton('Increase Winning tiles');

    expect(getStepperValue('Winning tiles')).toBe(8);
    expect(screen.getByRole('button', { name: /^Push or fold: / })).toBeOnTheScreen();
  });

  it('keeps a hand with melds open when a step unlinks it', async () => {
    await renderTable('222m44s66z [888p] [777s]; turn 9');

    await pressButton('Increase Winning tiles');
    await pressButton(/^Push or fold: /);

    expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
  });

  it('links the hand again in one tap', async () => {
    await renderTable(TENPAI_TABLE);
    await pressButton('Tile target', 'radio');

    await pressButton('Link to hand');

    expect(getStepperValue('Winning tiles')).toBe(7);
  });

  it('shows the shanten, win rate and verdict from two-shanten on', async () => {
    await renderTable('2348m2567p3477s1z; turn 3');

    expect(screen.getByLabelText(/^2-shanten · win rate if you push: [\d.]+%$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^From hand: / })).toBeOnTheScreen();
  });

  it('scores a winning hand', async () => {
    await renderTable('234678m345p2355s4s; turn 9; indicators 4s');

    expect(screen.getByLabelText('Tsumo: 2,000 / 4,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ron: 7,700')).toBeOnTheScreen();
  });

  it('values a hand with melds left out as open, at the assumed han', async () => {
    await renderTable('234m46p22s1z; turn 9; left riichi');

    expect(screen.getByText('2 han assumed')).toBeOnTheScreen();
    expect(screen.getByText('From hand · Tenpai')).toBeOnTheScreen();
  });

  it('counts the discards, seen tiles and kan of the hand', async () => {
    await renderTable('234m46p22s777z (1111s); discards 19m19p9s123z; seen 555666777888m777888p555666s');

    expect(getStepperValue('My discards')).toBe(8);
    expect(getStepperValue('Unseen tiles')).toBe(86);
    expect(screen.getByRole('button', { name: 'Calls: +0 / −0 · 1 kan' })).toBeOnTheScreen();
  });

  it('neither renders nor computes while the Hand tab is used', async () => {
    await renderTable(TENPAI_TABLE);
    await openTab('Hand');
    const eventNames = new Set();
    const stopSpying = spy((event) => eventNames.add(event.name));

    await pressButton('9 pin');
    stopSpying();

    expect(eventNames).toContain('playDraw');
    expect([...eventNames].filter((name) => /CalculatorStore|ResultValue|DiscardStepper/.test(name))).toEqual(
      [],
    );
  });
});
