import { fireEvent, screen } from '@testing-library/react-native';
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { doubleTap, emitLayoutEvents, finishAnimations, pressButton } from '@test/support/gestures';
import { renderUi } from '@test/support/render-ui';

import { Button } from './button';
import { Pressable } from './pressable';
import { Sheet } from '../sheet/sheet';

const onPress = jest.fn();

function getControl() {
  return screen.getByRole('button', { name: 'Control' });
}

/** TalkBack activates Gesture Handler's native button with events at the button's top left corner. */
async function activateWithTalkBack(control) {
  for (const eventName of ['buttonPressIn', 'buttonPress', 'buttonPressOut']) {
    await fireEvent(control, eventName, { nativeEvent: { x: 0, y: 0, absoluteX: 0, absoluteY: 0 } });
  }
}

describe('a double tap', () => {
  it('acts twice on a Pressable', async () => {
    await renderUi(<Pressable accessibilityLabel="Control" onPress={onPress} />);

    await doubleTap(getControl);

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('acts once on a Button', async () => {
    await renderUi(<Button label="Control" onPress={onPress} />);

    await doubleTap(getControl);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('does not act on another control in the same frame', async () => {
    await renderUi(
      <>
        <Pressable accessibilityLabel="First" onPress={jest.fn()} />
        <Pressable accessibilityLabel="Control" isInsideGesture onPress={onPress} />
      </>,
    );

    await doubleTap(() => screen.getByLabelText('First'), getControl);

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TalkBack', () => {
  it('presses a button in a sheet', async () => {
    await renderUi(
      <Sheet title="Sheet" onDismiss={jest.fn()}>
        <Button label="Control" onPress={onPress} />
      </Sheet>,
    );
    await finishAnimations();
    await emitLayoutEvents();

    await activateWithTalkBack(getControl());

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('presses a control on a draggable surface', async () => {
    await renderUi(<Pressable accessibilityLabel="Control" isInsideGesture onPress={onPress} />);
    await emitLayoutEvents();

    await activateWithTalkBack(getControl());

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe.each([false, true])('a disabled control with isInsideGesture %s', (isInsideGesture) => {
  beforeEach(() =>
    renderUi(
      <Pressable
        accessibilityLabel="Control"
        isDisabled
        isInsideGesture={isInsideGesture}
        onPress={onPress}
      />,
    ),
  );

  it('ignores a press', async () => {
    await pressButton('Control');

    expect(onPress).not.toHaveBeenCalled();
  });

  it('is dimmed', () => {
    expect(getControl()).toHaveStyle({ opacity: 0.38 });
  });
});

describe('haptics', () => {
  const { hapticFunction, expectedArguments } = Platform.select({
    ios: { hapticFunction: selectionAsync, expectedArguments: [] },
    android: { hapticFunction: performAndroidHapticsAsync, expectedArguments: [AndroidHaptics.Clock_Tick] },
  });

  it('use the call that needs no permission', async () => {
    await renderUi(<Button label="Control" onPress={onPress} />);

    await pressButton('Control');

    expect(hapticFunction.mock.calls).toEqual([expectedArguments]);
  });

  it('are not played when the setting is off', async () => {
    await renderUi(<Button label="Control" onPress={onPress} />, { hasHaptics: false });

    await pressButton('Control');

    expect(hapticFunction).not.toHaveBeenCalled();
  });
});
