import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { FONT_SOURCES } from '../theme/fonts';

describe('Text', () => {
  it('requests bold by fontWeight, which Android also applies to fallback CJK glyphs', async () => {
    await render(<Text weight="bold">立直</Text>);

    expect(screen.getByText('立直')).toHaveStyle({ fontWeight: '800' });
  });

  it.each(['medium', 'semibold', 'bold'])('uses a loaded font face for the weight %s', async (weight) => {
    await render(<Text weight={weight}>Riichi</Text>);

    const { fontFamily, fontWeight } = StyleSheet.flatten(screen.getByText('Riichi').props.style);

    expect(FONT_SOURCES).toContainEqual({
      fontFamily,
      fontDefinitions: expect.arrayContaining([expect.objectContaining({ weight: fontWeight })]),
    });
  });
});
