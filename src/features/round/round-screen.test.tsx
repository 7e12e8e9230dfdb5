import { screen } from '@testing-library/react-native';

import { parseTable } from '@test/support/create-situation';
import { doubleTap, getStepperValue, openSheet, pressButton } from '@test/support/gestures';
import { renderWithSituation } from '@test/support/render-app';

const SCORES = 'scores 22400 25700 38100 13800';

async function renderRound(text) {
  const { stores } = await renderWithSituation(parseTable(text), '/round');
  return stores.draft;
}

async function pressKeys(...names) {
  for (const name of names) await pressButton(name);
}

describe('the placement card', () => {
  it('is absent without scores', async () => {
    await renderRound('round S4; seat W');

    expect(screen.queryByText(/1st|place/)).toBeNull();
  });

  it.each([
    ['Enter three scores, and the fourth is filled in.', 'scores 25000 25000 -'],
    ['Scores and sticks (1) total 101,000, not 100,000.', `sticks 1; ${SCORES}`],
    ['Right: −20,000. An online game ends below zero.', 'scores 40000 40000 40000'],
    ['Choose your seat', SCORES],
    ['3,300 behind 2nd', `seat W; ${SCORES}`],
    ['12,400 ahead of 2nd', 'seat W; scores 38100 25700 22400'],
    ['Tied with Left', 'seat W; scores 25000 25000 38000'],
    ['Even a yakuman doesn’t reach 1st.', 'round S4; seat W; scores 10000 80000 5000'],
  ])('says "%s"', async (message, text) => {
    await renderRound(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('lists the cheapest win of each kind in the last round', async () => {
    await renderRound(`round S4; seat W; ${SCORES}`);

    expect(
      screen.getAllByLabelText(/^(Any ron|From Left|Tsumo):/).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['Any ron: 3,900', 'From Left: 2,000', 'Tsumo: 700 / 1,300']);
  });
});

it('fills in the fourth score after the third is typed in hundreds', async () => {
  await renderRound('scores 22400 25700 -');
  await openSheet('Across: not entered');
  await pressKeys('3', '8', '1', 'Done');

  expect(screen.getByRole('button', { name: 'Right: 13,800, filled in' })).toBeOnTheScreen();
});

it('adds one dora indicator for a double tap', async () => {
  const draft = await renderRound('indicators 1z');
  await openSheet(/Edit dora indicators/);
  await doubleTap(() => screen.getByRole('button', { name: '4 sou' }));

  expect(draft.situation.round.doraIndicators).toEqual(['1z', '4s']);
});

it('removes the tapped dora indicator only', async () => {
  const draft = await renderRound('indicators 1z4s9m');
  await openSheet(/Edit dora indicators/);
  await pressButton('Remove Indicator 4 sou, dora 5 sou');

  expect(draft.situation.round.doraIndicators).toEqual(['1z', '9m']);
});

it('returns a manual wall count to Auto', async () => {
  await renderRound('seat W; turn 9; wall 20');
  await pressButton('Manual: return tiles left to Auto');

  expect(getStepperValue('Tiles left')).toBe(35);
});

describe('Next round', () => {
  const TEXT = '1234m; round E2; seat W; turn 9';
  const RIICHI_TEXT = `${TEXT}; left riichi; scores 22400 24700 38100 13800`;

  async function startNextRound(answer, text = TEXT) {
    const draft = await renderRound(text);
    await openSheet('Next round');
    await pressButton(answer);
    return draft;
  }

  it.each([
    ['The dealer won', 'round E2; seat W; honba 1'],
    ['Draw, dealer noten', 'round E3; seat S; honba 1'],
  ])('follows the answer "%s"', async (answer, expected) => {
    const draft = await startNextRound(answer);

    expect(draft.situation).toEqual(parseTable(expected));
  });

  it('asks for new scores instead of reporting the stick that the winner took', async () => {
    await startNextRound('The dealer won', RIICHI_TEXT);

    await openSheet('Me: 22,400');

    expect(screen.getByText('Update the scores', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText(/99,000/, { includeHiddenElements: true })).toBeNull();
  });

  it('shows the places again once a score is updated', async () => {
    await startNextRound('The dealer won', RIICHI_TEXT);

    await openSheet('Across: 38,100');
    await pressKeys('3', '9', '1', 'Done');

    expect(screen.getByText('2,300 behind 2nd')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const draft = await startNextRound('A non-dealer won');
    await pressButton('Undo');

    expect(draft.situation).toEqual(parseTable(TEXT));
  });
});
