import { act, fireEvent, screen } from '@testing-library/react-native';

import { openSheet, openTab, pressButton, typeText } from '@test/support/gestures';
import { renderApp, restartApp } from '@test/support/render-app';
import {
  createDraftRecord,
  createSituationRecord,
  createSituationRecords,
} from '@test/support/stored-records';

function renderWithLoadedSituation(path = '/save') {
  const draft = createDraftRecord({ discardCount: 10 }, { loadedSituationId: 'situation-1' });
  return renderApp({ path, records: { draft, situations: [createSituationRecord()] } });
}

describe('Save form', () => {
  it('saves under the prefilled name with one tap', async () => {
    await renderApp({ path: '/save' });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Tenpai · 0 discards · 4 tiles, Net/ })).toBeOnTheScreen();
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
    ['Use 40 characters or fewer.', 'Name', 'a'.repeat(41)],
    ['Use 500 characters or fewer.', 'Note (optional)', 'a'.repeat(501)],
  ])('refuses to save with "%s"', async (expectedMessage, label, text) => {
    const { storage } = await renderApp({ path: '/save' });

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(storage.getString('situations')).toBeUndefined();
  });

  it('refuses a 2,001st situation with the reason', async () => {
    await renderApp({ path: '/save', records: { situations: createSituationRecords(2000) } });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/^You have 2,000 saved situations/);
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
  it('replaces its inputs on Update', async () => {
    const { storage } = await renderWithLoadedSituation();

    await pressButton('Update');

    expect(storage.getJson('situations')).toMatchObject([
      { id: 'situation-1', inputs: { discardCount: 10 } },
    ]);
  });

  it('keeps it on Save as new', async () => {
    const { storage } = await renderWithLoadedSituation();

    await pressButton('Save as new');

    expect(storage.getJson('situations')).toMatchObject([
      { inputs: { discardCount: 0 } },
      { inputs: { discardCount: 10 } },
    ]);
  });

  it('continues with the new record after Save as new', async () => {
    await renderWithLoadedSituation();

    await typeText('Name', 'Test B');
    await pressButton('Save as new');
    await openTab('Calculator');

    expect(screen.getByText('Test B')).toBeOnTheScreen();
  });

  it('detaches it on Reset', async () => {
    await renderWithLoadedSituation('/');

    await pressButton('Reset');

    expect(screen.queryByText('Test A')).toBeNull();
  });
});
