import { screen } from '@testing-library/react-native';

import { findZeroReason } from '@/domain/odds/find-zero-reason';
import { getStepperValue, pressButton } from '@test/support/gestures';
import { createHand } from '@test/support/hand-notation';
import { renderApp } from '@test/support/render-app';
import {
  createDraftRecord,
  createEditorDraftRecord,
  createSituationRecord,
} from '@test/support/stored-records';

jest.mock('@/domain/odds/find-zero-reason', () => ({ findZeroReason: jest.fn() }));

beforeEach(() => {
  jest.mocked(findZeroReason).mockReturnValue(null);
});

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

describe('resetting after a draft made the calculator throw', () => {
  let storage;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.mocked(findZeroReason).mockImplementation(() => {
      throw new Error('Render failed');
    });
    const records = {
      draft: createDraftRecord({ winningTileCount: 0 }),
      situations: [createSituationRecord()],
    };
    ({ storage } = await renderApp({ records }));
    await pressButton('Reset the calculator');
  });

  it('returns to the calculator with the default inputs', () => {
    expect(getStepperValue('Winning tiles')).toBe(4);
  });

  it('leaves the saved situations untouched', () => {
    expect(storage.getJson('situations')).toEqual([createSituationRecord()]);
  });
});

describe('accessibility', () => {
  it.each(['/', '/saved', '/settings', '/push-fold', '/hand', '/save', '/about'])(
    'gives every control of %s a role, label and state',
    async (path) => {
      const draft = createEditorDraftRecord(createHand('234m406p3456777s1z'));
      await renderApp({ path, records: { draft, situations: [createSituationRecord()] } });

      const propTypes = screen.container
        .queryAll((node) => 'onClick' in node.props)
        .map(({ props }) =>
          [props.accessibilityRole, props.accessibilityLabel, props.accessibilityState.disabled]
            .map((value) => typeof value)
            .join(),
        );

      expect(new Set(propTypes)).toEqual(new Set(['string,string,boolean']));
    },
  );
});
