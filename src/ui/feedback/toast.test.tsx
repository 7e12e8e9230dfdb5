import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButton } from '@test/support/gestures';
import { renderUi } from '@test/support/render-ui';

import { useShowToast } from './toast';
import { Button } from '../controls/button';

const onUndo = jest.fn();
const UNDO_TOAST = { kind: 'undo', message: 'Deleted', onUndo };

function ToastButton({ toasts }) {
  const showToast = useShowToast();
  return <Button label="Show" onPress={() => toasts.forEach(showToast)} />;
}

async function showToasts(...toasts) {
  await renderUi(<ToastButton toasts={toasts} />);
  await pressButton('Show');
}

function listMessages() {
  return screen.queryAllByRole('alert').map(({ props }) => props.children);
}

describe('an undo toast', () => {
  it('calls onUndo on Undo', async () => {
    await showToasts(UNDO_TOAST);

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it.each(['Undo', 'Dismiss'])('is hidden by %s', async (buttonName) => {
    await showToasts({ kind: 'error', message: 'Failed' }, UNDO_TOAST);

    await pressButton(buttonName);

    expect(listMessages()).toEqual(['Failed']);
  });

  it('is hidden after 8 seconds', async () => {
    await showToasts(UNDO_TOAST);

    await advanceTime(8000);

    expect(listMessages()).toEqual([]);
  });

  it('restarts its timeout when it is shown again', async () => {
    await showToasts(UNDO_TOAST);
    await advanceTime(5000);

    await pressButton('Show');
    await advanceTime(5000);

    expect(listMessages()).toEqual(['Deleted']);
  });

  it('replaces the previous undo toast', async () => {
    await showToasts(UNDO_TOAST, { ...UNDO_TOAST, message: 'Reset' });

    expect(listMessages()).toEqual(['Reset']);
  });

  it('is announced to screen readers', async () => {
    await showToasts(UNDO_TOAST);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted');
  });
});

describe('error toasts', () => {
  it('show each different message once', async () => {
    await showToasts(...['First', 'Second', 'Second'].map((message) => ({ kind: 'error', message })));

    expect(listMessages()).toEqual(['First', 'Second']);
  });
});
