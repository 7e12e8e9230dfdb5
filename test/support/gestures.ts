import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';

import { measureFrame } from '@/ui/layout/measure-frame';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function finishAnimations() {
  return advanceTime(400);
}

/** Jest has no layout engine, so this reports one size to every view that listens. */
export async function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  // A sheet mounts its body only after its container has a size, so 2 passes are required.
  for (let passIndex = 0; passIndex < 2; passIndex += 1) {
    await act(() => {
      for (const node of screen.container.queryAll(() => true)) {
        node.props.onLayout?.({ persist() {}, nativeEvent: { layout } });
        node.props.onContentSizeChange?.(390, 200);
      }
    });
    await finishAnimations();
  }
}

export async function pressButton(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await finishAnimations();
}

/** Presses the results of `getFirstControl` and `getSecondControl` 100 ms apart, both in the same frame. */
export async function doubleTap(getFirstControl, getSecondControl = getFirstControl) {
  const frame = measureFrame();
  for (const getControl of [getFirstControl, getSecondControl]) {
    jest.mocked(measureFrame).mockReturnValueOnce(frame);
    await fireEvent.press(getControl());
    await advanceTime(100);
  }
  await finishAnimations();
}

export function selectOption(name) {
  return pressButton(name, 'radio');
}

export function getTab(name) {
  return within(screen.getByTestId('tab-bar')).getByLabelText(name);
}

export async function openTab(name) {
  await fireEvent.press(getTab(name));
  await finishAnimations();
}

/** Presses a control that opens a sheet, and lays the sheet out. */
export async function openSheet(name, role = 'button') {
  await pressButton(name, role);
  // A button inside a sheet first closes that sheet.
  await finishAnimations();
  await emitLayoutEvents();
}

export async function setStepper(label, value) {
  await openSheet(label, 'adjustable');
  const pageOption = screen
    .queryAllByLabelText(/^\d+–\d+$/)
    .find(({ props }) => value <= Number(props.accessibilityLabel.split('–')[1]));
  if (pageOption !== undefined) await selectOption(pageOption.props.accessibilityLabel);
  await selectOption(String(value));
}

export function getStepperValue(label) {
  return screen.getByRole('adjustable', { name: label }).props.accessibilityValue.now;
}

export function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function performAccessibilityAction(element, actionName) {
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await finishAnimations();
}

export async function swipeRowLeft(situationId, { isCancelled = false } = {}) {
  await emitLayoutEvents();
  const [detector] = screen
    .getByTestId(`saved-row-${situationId}`)
    .queryAll((node) => Array.isArray(node.props.handlerTags));
  const [handlerTag] = detector.props.handlerTags;
  // The swipeable row measures its left marker, left wrapper and right marker, in that order.
  jest
    .mocked(measure)
    .mockReturnValueOnce(null)
    .mockReturnValueOnce(null)
    .mockReturnValueOnce({ x: 0, y: 0, width: 0, height: 0, pageX: 310, pageY: 0 });

  const event = { handlerTag, handlerData: { translationX: -200, velocityX: 0 } };
  const changeState = (oldState, state) =>
    act(() => detector.props.onGestureHandlerStateChange({ ...event, oldState, state }));
  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  await act(() => detector.props.onGestureHandlerEvent({ ...event, state: State.ACTIVE }));
  await changeState(State.ACTIVE, isCancelled ? State.CANCELLED : State.END);
  await advanceTime(2000);
}
