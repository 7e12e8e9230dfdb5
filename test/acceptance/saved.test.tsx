import { fireEvent, screen } from '@testing-library/react-native';

import { createSituation } from '@test/support/create-situation';
import {
  emitLayoutEvents,
  finishAnimations,
  getStepperValue,
  openTab,
  pressButton,
  swipeRowLeft,
  typeText,
} from '@test/support/gestures';
import { createHand } from '@test/support/hand-notation';
import { renderApp, renderWithSituation, restartApp } from '@test/support/render-app';
import { createSituationRecord } from '@test/support/stored-records';

/** Resets before the restart, so that the stored draft cannot supply the inputs. */
async function saveRestartAndReopen(storage) {
  await pressButton('Save');
  await typeText('Name', 'Test A');
  await pressButton('Save');
  await openTab('Calculator');
  await pressButton('Reset');
  const restartedApp = await restartApp(storage);
  await openTab('Saved');
  await pressButton(/^Test A,/);
  return restartedApp;
}

describe('acceptance checks of saved situations', () => {
  it('10: restores every input after saving and restarting', async () => {
    const situation = createSituation({
      seat: 'south',
      discardCount: 7,
      unseenOverride: 90,
      calls: [{ id: 'call-1', kind: 'ownKan', createdAt: '2027-01-08T12:00:00.000Z', discardCount: 7 }],
      counts: {
        mode: 'iishanten',
        winningTileCount: 5,
        acceptanceTileCount: 12,
        finalWaitTileCount: 7,
        targetTileCount: 3,
        requiredTileCount: 2,
      },
      assumptions: { isOpen: true, han: 5, fu: 40, isFuriten: true, discardClass: 'suji28' },
      opponents: { left: { state: 'riichi' }, across: { state: 'folded' }, right: { state: 'suspected' } },
      hand: createHand('23478m4067p3455s1z'),
    });
    const { storage } = await renderWithSituation(situation);

    const { stores } = await saveRestartAndReopen(storage);

    expect(getStepperValue('Acceptance tiles')).toBe(12);
    expect(stores.draft.situation).toEqual(situation);
  });

  it('11: shows the empty state after swiping and confirming a deletion', async () => {
    await renderApp({ path: '/saved', records: { situations: [createSituationRecord()] } });

    await swipeRowLeft('situation-1');
    // Jest does not apply the animated `pointerEvents` style that enables the revealed action.
    await fireEvent(screen.getByRole('button', { name: 'Delete' }), 'click');
    await finishAnimations();
    await emitLayoutEvents();
    await pressButton('Delete');

    expect(screen.getByText('No saved situations yet — save one from the calculator.')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: airplane mode', () => {
  const originalApis = { fetch, XMLHttpRequest: globalThis.XMLHttpRequest, WebSocket: globalThis.WebSocket };
  const networkApi = jest.fn(() => {
    throw new Error('The network is unavailable');
  });

  beforeEach(() => {
    Object.assign(globalThis, { fetch: networkApi, XMLHttpRequest: networkApi, WebSocket: networkApi });
  });

  afterEach(() => {
    Object.assign(globalThis, originalApis);
  });

  it('calculates, saves and reopens without a network API', async () => {
    const { storage } = await renderApp();
    await pressButton('10 discards');
    await pressButton('Calculate');

    await saveRestartAndReopen(storage);

    expect(screen.getByLabelText('Tsumo: 30.5%')).toBeOnTheScreen();
    expect(networkApi).not.toHaveBeenCalled();
  });
});
