import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_GAME_RULES } from '@/domain/rules/game-rules';
import { pressButton, selectOption, typeText } from '@test/support/gestures';
import { renderApp, restartApp } from '@test/support/render-app';

let storage;

function getStoredRules() {
  return storage.getJson('settings').gameRules;
}

function listFieldTexts() {
  return screen.getAllByLabelText(/^Rank points for/).map(({ props }) => props.defaultValue);
}

beforeEach(async () => {
  ({ storage } = await renderApp({ path: '/game-settings' }));
});

describe('game rules', () => {
  it.each([
    ['East only', 'radio', { length: 'east' }],
    ['Tournament', 'radio', { ending: 'tournament' }],
    ['Red fives', 'switch', { hasRedFives: false }],
    ['Open tanyao', 'switch', { allowsOpenTanyao: false }],
    ['Final score counts', 'switch', { isScoreCounted: true }],
  ])('"%s" changes only its own rule', async (name, role, expectedChange) => {
    await pressButton(name, role);

    expect(getStoredRules()).toEqual({ ...DEFAULT_GAME_RULES, ...expectedChange });
  });

  it('are summarized in Settings after a restart', async () => {
    await selectOption('East only');
    await typeText('Rank points for 1st', '30');

    await restartApp(storage, '/settings');

    expect(screen.getByText('East only · Red fives · Custom rank points')).toBeOnTheScreen();
  });
});

describe('a preset', () => {
  it('stores its rank points and whether the score counts', async () => {
    await selectOption('Tenhou Tokujou, 5 dan');

    expect(getStoredRules()).toMatchObject({ rankPoints: [75, 30, 0, -105], isScoreCounted: false });
  });

  it('replaces the text of all four fields', async () => {
    await typeText('Rank points for 2nd', 'abc');

    await selectOption('M-League, With oka');

    expect(listFieldTexts()).toEqual(['50', '10', '−10', '−30']);
  });

  it('is no longer selected after a number is edited', async () => {
    await typeText('Rank points for 1st', '20');

    expect(screen.getByRole('radio', { name: 'Places only, Equal steps' })).not.toBeChecked();
  });
});

describe('a rank point field', () => {
  it('has a keypad with a minus key', () => {
    expect(screen.getByLabelText('Rank points for 4th')).toHaveProp(
      'keyboardType',
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    );
  });

  it('changes only its own place', async () => {
    await typeText('Rank points for 4th', 'ー１２０');

    expect(getStoredRules().rankPoints).toEqual([15, 5, -5, -120]);
  });

  it('shows no error for a minus sign that has no digits yet', async () => {
    await typeText('Rank points for 4th', '-');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows its value again after it is left empty', async () => {
    await typeText('Rank points for 4th', '');

    await fireEvent(screen.getByLabelText('Rank points for 4th'), 'blur');

    expect(screen.getByLabelText('Rank points for 4th')).toHaveDisplayValue('−15');
  });

  it('names its place in an error', async () => {
    await typeText('Rank points for 3rd', '1.25');

    expect(screen.getByRole('alert')).toHaveTextContent('3rd: use at most one decimal place.');
  });
});
