import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { finishAnimations, openSheet, pressButton } from '@test/support/gestures';
import { renderUi } from '@test/support/render-ui';

import { Sheet } from './sheet';
import { SheetButton } from './sheet-button';
import { Button } from '../controls/button';

const onConfirm = jest.fn();

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Title" onDismiss={() => setIsOpen(false)}>
          <SheetButton label="Confirm" onPress={onConfirm} />
        </Sheet>
      )}
    </>
  );
}

describe('an open sheet', () => {
  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await renderUi(<SheetOpener />);
    await openSheet('Open');
  });

  it('closes on Done', async () => {
    await pressButton('Done');

    expect(screen.queryByRole('header', { name: 'Title' })).toBeNull();
  });

  it('closes on the hardware Back button', async () => {
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

    await act(() => handleBackPress());
    await finishAnimations();

    expect(screen.queryByRole('header', { name: 'Title' })).toBeNull();
  });

  it('reopens after it was closed', async () => {
    await pressButton('Done');

    await openSheet('Open');

    expect(screen.getByRole('header', { name: 'Title' })).toBeOnTheScreen();
  });

  it('runs the action of a SheetButton once', async () => {
    await pressButton('Confirm');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('hides the screen behind it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  it('has none of the English accessibility labels of the library', () => {
    expect(screen.queryAllByLabelText(/bottom sheet/i, { includeHiddenElements: true })).toEqual([]);
  });
});
