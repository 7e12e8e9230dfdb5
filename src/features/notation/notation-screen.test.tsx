import { screen } from '@testing-library/react-native';

import { parseTable } from '@test/support/create-situation';
import { openSheet, pressButton, typeText } from '@test/support/gestures';
import { renderWithSituation } from '@test/support/render-app';

const TABLE = '1234m; turn 9; left riichi 999p';

async function typeNotation(text) {
  const { stores } = await renderWithSituation(parseTable(TABLE), '/hand-notation');
  await typeText('Hand notation', text);
  return stores.draft;
}

it('replaces only the hand with a bare hand', async () => {
  const draft = await typeNotation('2345s');
  await pressButton('Set hand');

  expect(draft.situation).toEqual(parseTable('2345s; turn 9; left riichi 999p'));
});

it('clears the other tiles on request', async () => {
  const draft = await typeNotation('2399p');
  await pressButton('Clear the other tiles', 'switch');
  await pressButton('Set hand');

  expect(draft.situation).toEqual(parseTable('2399p; turn 9; left riichi'));
});

it('replaces the table with text that has fields', async () => {
  const draft = await typeNotation('2345s\nseat N');
  await pressButton('Set table');

  expect(draft.situation).toEqual(parseTable('2345s; seat N'));
});

it("appends the table's fields to the typed hand", async () => {
  await typeNotation('2345s');
  await pressButton('Add the table');

  expect(screen.getByLabelText('Hand notation').props.defaultValue).toBe(
    '2345s\nround E1; turn 9\nleft riichi 9p9p9p',
  );
});

it('keeps the last readable hand in the preview', async () => {
  await typeNotation('23s');
  await typeText('Hand notation', '23s4');

  expect(screen.getByRole('image', { name: '2 sou, 3 sou' })).toBeOnTheScreen();
});

describe('unreadable text', () => {
  it('shows its cause', async () => {
    await typeNotation('234');
    await pressButton('Set hand');

    expect(screen.getByRole('alert')).toHaveTextContent('“234” has no suit. Add m, p, s or z.');
  });

  it('changes nothing', async () => {
    const draft = await typeNotation('234');
    await pressButton('Clear the other tiles', 'switch');
    await pressButton('Set hand');

    expect(draft.situation).toEqual(parseTable(TABLE));
  });
});

it('adds no implied melds to an unchanged incomplete hand', async () => {
  const { stores } = await renderWithSituation(parseTable('1234m; implied 0'), '/hand-notation');
  await pressButton('Set hand');

  expect(stores.draft.situation.impliedMeldCount).toBe(0);
});

it('asks before typed text is lost', async () => {
  await typeNotation('2345s');
  await openSheet('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
