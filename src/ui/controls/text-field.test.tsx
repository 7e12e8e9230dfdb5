import { screen } from '@testing-library/react-native';

import { typeText } from '@test/support/gestures';
import { renderUi } from '@test/support/render-ui';

import { TextField } from './text-field';

describe('pasting 1,000,000 characters into a text field', () => {
  const onChangeText = jest.fn();

  beforeEach(async () => {
    await renderUi(<TextField accessibilityLabel="Note" defaultValue="A" onChangeText={onChangeText} />);
    await typeText('Note', 'A note');
    await typeText('Note', 'x'.repeat(1_000_000));
  });

  it('restores the previous text', () => {
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('A note');
  });

  it('does not report the text', () => {
    expect(onChangeText.mock.calls).toEqual([['A note']]);
  });

  it('names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('That text is far too long, so it was not entered.');
  });
});
