import { act, fireEvent, screen } from '@testing-library/react-native';

import { parseTable } from '@test/support/create-situation';
import {
  doubleTap,
  finishAnimations,
  openSheet,
  openTab,
  pressButton,
  typeText,
} from '@test/support/gestures';
import { startStores } from '@test/support/memory-storage';
import { renderApp, renderWithSituation, restartApp } from '@test/support/render-app';
import {
  createDraftRecord,
  createSituationRecord,
  createSituationRecords,
} from '@test/support/stored-records';

function renderWithLoadedSituation(path = '/save', name = 'Test A') {
  const draft = createDraftRecord({ discardCount: 10 }, { savedSituationId: 'situation-1' });
  return renderApp({ path, records: { draft, situations: [createSituationRecord({ name })] } });
}

describe('Save form', () => {
  it('saves under the prefilled name with one tap', async () => {
    await renderApp({ path: '/save' });

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /^Tenpai · 0 discards · 4 tiles, Win rate/ }),
    ).toBeOnTheScreen();
  });

  it('confirms a new record', async () => {
    await renderApp({ path: '/save' });

    await pressButton('Save');

    expect(screen.getByText('Situation saved')).toBeOnTheScreen();
  });

  it('offers Update after a first Save', async () => {
    await renderApp({ path: '/save' });
    await pressButton('Save');

    await openTab('Calculator');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Update' })).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { storage } = await renderApp({ path: '/save' });
    const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

    await act(() => {
      onClick({});
      onClick({});
    });

    expect(storage.getJson('situations')).toHaveLength(1);
  });

  it.each(['🀄😀 南二局 리치', '{{count}}', '$t(common.done)', '<b>bold</b>'])(
    'shows the name and note %s as typed after a restart',
    async (text) => {
      const { storage } = await renderApp({ path: '/save' });

      await typeText('Name', text);
      await typeText('Note (optional)', text);
      await pressButton('Save');
      await restartApp(storage, '/saved');

      expect(screen.getAllByText(text)).toHaveLength(2);
    },
  );

  it.each([
    ['Enter a name.', 'Name', '　 '],
    ['Enter a name.', 'Name', '\u200B'],
    ['Use 40 characters or fewer.', 'Name', 'a'.repeat(41)],
    ['Use 500 characters or fewer.', 'Note (optional)', 'a'.repeat(501)],
  ])('rejects the text with "%s"', async (expectedMessage, label, text) => {
    const { storage } = await renderApp({ path: '/save' });

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(storage.getString('situations')).toBeUndefined();
  });

  it('rejects a 2,001st situation with the reason', async () => {
    await renderApp({ path: '/save', records: { situations: createSituationRecords(2000) } });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/^You have 2,000 saved situations/);
  });
});

describe('with a hand', () => {
  const selectedPlan = { action: 'dama', discardTile: '5s' };
  const situation = { ...parseTable('234m406p345568s11z; turn 9; left riichi'), selectedPlan };

  it('previews the selected plan', async () => {
    await renderWithSituation(situation, '/save');
    await finishAnimations();

    expect(screen.getByText(/^Plan: Dama, 5 sou/)).toBeOnTheScreen();
  });

  it.each([
    ['the selected plan', situation],
    ['an incomplete hand', { hand: { concealedTiles: ['2m', '0p'] } }],
  ])('stores %s', async (_description, expectedSituation) => {
    const { storage } = await renderWithSituation(expectedSituation, '/save');

    await pressButton('Save');

    expect(startStores(storage).savedSituations.situations).toMatchObject([{ situation: expectedSituation }]);
  });
});

describe('after a failed write', () => {
  let storage;
  beforeEach(async () => {
    ({ storage } = await renderApp({ path: '/save' }));
    storage.failingKeys.add('situations');
    await typeText('Name', 'East 3');
    await pressButton('Save');
  });

  it('shows the error', () => {
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  it('keeps the typed text for a retry', async () => {
    storage.failingKeys.clear();
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(storage.getJson('situations')).toMatchObject([{ name: 'East 3' }]);
  });
});

describe('Back with edited text', () => {
  beforeEach(async () => {
    await renderApp({ path: '/save' });
    await typeText('Name', 'East 3');
    await openSheet('Back');
  });

  it('stays on the form after Cancel', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('6 / 40')).toBeOnTheScreen();
  });

  it('leaves after confirmation', async () => {
    await pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Calculate' })).toBeOnTheScreen();
  });
});

describe('with a loaded situation', () => {
  it('replaces its situation on Update', async () => {
    const { storage } = await renderWithLoadedSituation();

    await pressButton('Update');

    expect(storage.getJson('situations')).toMatchObject([
      { id: 'situation-1', situation: { discardCount: 10 } },
    ]);
  });

  it('restores it on Undo after Update', async () => {
    const { storage } = await renderWithLoadedSituation();

    await pressButton('Update');
    await pressButton('Undo');

    expect(storage.getJson('situations')).toEqual([createSituationRecord()]);
  });

  it('does not replace it on a double tap that opens the form', async () => {
    const { storage } = await renderWithLoadedSituation('/');

    await doubleTap(
      () => screen.getByRole('button', { name: 'Save' }),
      () => screen.getByRole('button', { name: 'Update' }),
    );

    expect(storage.getJson('situations')).toEqual([createSituationRecord()]);
  });

  it.each(['Update', 'Save as new'])(
    'puts the current numbers in a suggested name on %s',
    async (buttonName) => {
      const { storage } = await renderWithLoadedSituation('/save', 'Tenpai · 0 discards · 4 tiles');

      await pressButton(buttonName);

      expect(storage.getJson('situations').at(-1).name).toBe('Tenpai · 10 discards · 4 tiles');
    },
  );

  it('keeps it on Save as new', async () => {
    const { storage } = await renderWithLoadedSituation();

    await pressButton('Save as new');

    expect(storage.getJson('situations')).toMatchObject([
      createSituationRecord(),
      { situation: { discardCount: 10 } },
    ]);
  });

  it('continues with the new record after Save as new', async () => {
    await renderWithLoadedSituation();

    await typeText('Name', 'Test B');
    await pressButton('Save as new');
    await openTab('Calculator');
    await pressButton('Save');

    expect(screen.getByText(/^Update replaces “Test B”/)).toBeOnTheScreen();
  });

  it('offers no Update after Reset', async () => {
    await renderWithLoadedSituation('/');

    await pressButton('Reset');
    await pressButton('Save');

    expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
  });
});
