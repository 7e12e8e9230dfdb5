import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './screen';

describe('Screen', () => {
  it.each([
    ['a stack screen', false, 34],
    ['a tab, whose bar applies the inset', true, 0],
  ])('clears the system bars for %s', async (_description, isTab, paddingBottom) => {
    await render(
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <Screen isTab={isTab} />
      </SafeAreaInsetsContext>,
    );

    expect(screen.root).toHaveStyle({ paddingTop: 47, paddingBottom });
  });
});
