import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

import { getTab, selectOption } from '@test/support/gestures';
import { renderApp } from '@test/support/render-app';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: jest.fn(() => null) }));

beforeEach(() => renderApp({ path: '/settings' }));

describe('the navigation bar', () => {
  it.each([
    ['Dark', 'light'],
    ['Light', 'dark'],
  ])('in the %s theme has %s buttons', async (themeName, expectedStyle) => {
    await selectOption(themeName);

    expect(NavigationBar.mock.lastCall[0]).toEqual({ style: expectedStyle });
  });
});

describe('a tab', () => {
  it('has a role that the screen reader of the platform announces', () => {
    expect(getTab('Hand')).toHaveProp(
      'accessibilityRole',
      Platform.select({ ios: 'button', android: 'tab' }),
    );
  });

  it('reports whether it is selected', () => {
    const selectedNames = ['Calculator', 'Hand', 'Saved', 'Settings'].filter(
      (name) => getTab(name).props.accessibilityState.selected,
    );

    expect(selectedNames).toEqual(['Settings']);
  });
});

describe('the keyboard', () => {
  it('is not preloaded', () => {
    const [provider] = screen.container.queryAll(({ type }) => type === 'KeyboardProvider');

    expect(provider).toHaveProp('preload', false);
  });
});
