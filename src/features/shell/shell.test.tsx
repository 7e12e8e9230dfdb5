import { screen } from '@testing-library/react-native';

import { calculateOdds } from '@/domain/odds/calculate-odds';
import { parseTable } from '@test/support/create-situation';
import { getStepperValue, pressButton } from '@test/support/gestures';
import { renderApp, renderWithSituation } from '@test/support/render-app';
import { createDraftRecord, createSituationRecord } from '@test/support/stored-records';

jest.mock('@/domain/odds/calculate-odds', () => ({
  ...jest.requireActual('@/domain/odds/calculate-odds'),
  calculateOdds: jest.fn(),
}));

beforeEach(() => {
  jest
    .mocked(calculateOdds)
    .mockImplementation(jest.requireActual('@/domain/odds/calculate-odds').calculateOdds);
});

function isControl({ props }) {
  return 'onClick' in props || 'onButtonPress' in props;
}

describe('routing', () => {
  it('redirects an unknown route to the calculator', async () => {
    await renderApp({ path: '/no/such/route' });

    expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
  });

  it('redirects the edit route of an unknown situation to the Saved list', async () => {
    await renderApp({ path: '/edit/unknown' });

    expect(screen.getByRole('header', { name: 'Saved' })).toBeOnTheScreen();
  });
});

describe('the toast after a reset', () => {
  beforeEach(async () => {
    await renderWithSituation({ discardCount: 9 });
    await pressButton('Reset');
  });

  it('restores the situation on Undo', async () => {
    await pressButton('Undo');

    expect(getStepperValue('My discards')).toBe(9);
  });

  it('is hidden by the next edit', async () => {
    await pressButton('Increase My discards');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('resetting after a draft made the calculator throw', () => {
  let storage;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const calculateActualOdds = jest.mocked(calculateOdds).getMockImplementation();
    jest.mocked(calculateOdds).mockImplementation(() => {
      throw new Error('Calculation failed');
    });
    const records = { draft: createDraftRecord({ discardCount: 9 }), situations: [createSituationRecord()] };
    ({ storage } = await renderApp({ records }));
    jest.mocked(calculateOdds).mockImplementation(calculateActualOdds);

    await pressButton('Reset the calculator');
  });

  it('returns to the calculator with the default situation', () => {
    expect(getStepperValue('My discards')).toBe(0);
  });

  it('leaves the saved situations untouched', () => {
    expect(storage.getJson('situations')).toEqual([createSituationRecord()]);
  });
});

describe('accessibility', () => {
  it.each(['/', '/hand', '/saved', '/settings', '/push-fold', '/round'])(
    'gives every control of %s a role, label and state',
    async (path) => {
      const draft = createDraftRecord(parseTable('234m406p3456777s1z'));
      await renderApp({ path, records: { draft, situations: [createSituationRecord()] } });

      const propTypes = screen.container
        .queryAll(isControl)
        .map(({ props }) =>
          [props.accessibilityRole, props.accessibilityLabel, props.accessibilityState.disabled]
            .map((value) => typeof value)
            .join(),
        );

      expect(new Set(propTypes)).toEqual(new Set(['string,string,boolean']));
    },
  );
});
