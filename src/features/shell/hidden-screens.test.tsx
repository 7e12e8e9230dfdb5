import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { adviseHand } from '@/domain/advice/advise-hand';
import { calculateOdds } from '@/domain/odds/calculate-odds';
import { setDiscardCount } from '@/domain/situation/commands/calculator';
import { parseTable } from '@test/support/create-situation';
import {
  finishAnimations,
  getStepperValue,
  openTab,
  pressButton,
  selectOption,
} from '@test/support/gestures';
import { renderApp } from '@test/support/render-app';
import { createDraftRecord, createSituationRecords } from '@test/support/stored-records';

jest.mock('@/domain/advice/advise-hand', () => {
  const actual = jest.requireActual('@/domain/advice/advise-hand');
  return { ...actual, adviseHand: jest.fn(actual.adviseHand) };
});
jest.mock('@/domain/odds/calculate-odds', () => {
  const actual = jest.requireActual('@/domain/odds/calculate-odds');
  return { ...actual, calculateOdds: jest.fn(actual.calculateOdds) };
});

const RECORDS = {
  draft: createDraftRecord(parseTable('234678m357p23455s; turn 9')),
  situations: createSituationRecords(3, parseTable('234m406p3456777s1z; turn 5')),
};

function countCalculations() {
  return adviseHand.mock.calls.length + calculateOdds.mock.calls.length;
}

describe('a hidden tab', () => {
  it.each(['/', '/hand', '/saved'])('at %s calculates nothing when a coefficient changes', async (path) => {
    await renderApp({ path, records: RECORDS });
    await finishAnimations();
    await openTab('Settings');
    const visibleCalculationCount = countCalculations();

    await selectOption('Riichi, Hazard: 6.0%');
    await pressButton('Increase Hazard (%)');

    expect(visibleCalculationCount).toBeGreaterThan(0);
    expect(countCalculations()).toBe(visibleCalculationCount);
  });

  it('shows a change when it is opened again', async () => {
    const { stores } = await renderApp();
    await openTab('Settings');

    await act(() => stores.draft.applyCommand(setDiscardCount, 7));
    await openTab('Calculator');

    expect(getStepperValue('My discards')).toBe(7);
  });
});

describe('a covered screen', () => {
  it('calculates nothing when a game rule changes', async () => {
    await renderApp({ path: '/hand', records: RECORDS });
    await act(() => router.navigate('/game-settings'));
    await finishAnimations();
    const visibleCalculationCount = countCalculations();

    await pressButton('Red fives', 'switch');

    expect(visibleCalculationCount).toBeGreaterThan(0);
    expect(countCalculations()).toBe(visibleCalculationCount);
  });
});
