import { fireEvent, screen } from '@testing-library/react-native';

import { createCall, createInputs } from '@test/support/create-inputs';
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
import { renderApp, renderWithInputs, restartApp } from '@test/support/render-app';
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
    const inputs = createInputs({
      mode: 'iishanten',
      seat: 'south',
      discardCount: 7,
      winningTileCount: 5,
      acceptanceTileCount: 12,
      finalWaitTileCount: 7,
      targetTileCount: 3,
      requiredTileCount: 2,
      unseenOverride: 90,
      isTsumoOnly: true,
      calls: [createCall('ownKan')],
      opponents: ['riichi', 'folded', 'suspected'],
      pushFoldInputs: { handStatus: 'open', han: 5, fu: 40, discardClass: 'suji28' },
      hand: createHand('23478m4067p3455s1z'),
    });
    const { storage } = await renderWithInputs(inputs);

    const { stores } = await saveRestartAndReopen(storage);

    expect(getStepperValue('Acceptance tiles')).toBe(12);
    expect(stores.calculator.inputs).toEqual(inputs);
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
