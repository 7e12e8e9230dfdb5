import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import {
  advanceTime,
  getStepperValue,
  openSheet,
  performAccessibilityAction,
  pressButton,
  selectOption,
} from '@test/support/gestures';
import { renderUi } from '@test/support/render-ui';

import { Stepper } from './stepper';

function StatefulStepper({ initialValue = 10, ...props }) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="Count" value={value} range={{ min: 0, max: 123 }} onChange={setValue} {...props} />;
}

function getIncreaseButton() {
  return screen.getByRole('button', { name: 'Increase Count' });
}

/** Holds the button for `durationMs` after its long press, rendering every 10 ms. */
async function holdIncreaseButton(durationMs) {
  await fireEvent(getIncreaseButton(), 'longPress');
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) await advanceTime(10);
}

describe('a step button', () => {
  it.each([100, 400, 500])('steps once on a press of %i ms', async (duration) => {
    await renderUi(<StatefulStepper />);

    await userEvent.longPress(getIncreaseButton(), { duration });

    expect(getStepperValue('Count')).toBe(11);
  });

  it('repeats while held', async () => {
    await renderUi(<StatefulStepper />);

    await holdIncreaseButton(400);

    expect(getStepperValue('Count')).toBe(14);
  });

  it('stops repeating on release', async () => {
    await renderUi(<StatefulStepper />);
    await holdIncreaseButton(200);

    await fireEvent(getIncreaseButton(), 'pressOut');
    await advanceTime(1000);

    expect(getStepperValue('Count')).toBe(12);
  });

  it('stops repeating at the limit', async () => {
    await renderUi(<StatefulStepper initialValue={121} />);

    await holdIncreaseButton(600);

    expect(getStepperValue('Count')).toBe(123);
  });

  it('ignores a press while the value is null', async () => {
    const onChange = jest.fn();
    await renderUi(<StatefulStepper value={null} onChange={onChange} />);

    await pressButton('Increase Count');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('an accessibility action', () => {
  it.each([
    ['increment', 10, 11],
    ['decrement', 10, 9],
    ['increment', 123, 123],
    ['decrement', 0, 0],
  ])('%s changes %i to %i', async (actionName, initialValue, expectedValue) => {
    await renderUi(<StatefulStepper initialValue={initialValue} />);

    await performAccessibilityAction(screen.getByRole('adjustable'), actionName);

    expect(getStepperValue('Count')).toBe(expectedValue);
  });
});

describe('the number grid', () => {
  it('opens at the page of the value', async () => {
    await renderUi(<StatefulStepper initialValue={122} />);

    await openSheet('Count', 'adjustable');

    expect(screen.getByRole('radio', { name: '122' })).toBeChecked();
  });

  it('selects a number on another page', async () => {
    await renderUi(<StatefulStepper initialValue={122} />);
    await openSheet('Count', 'adjustable');

    await selectOption('30–59');
    await selectOption('45');

    expect(getStepperValue('Count')).toBe(45);
  });

  it('offers only the numbers of getGridRange', async () => {
    await renderUi(<StatefulStepper getGridRange={() => ({ min: 2, max: 4 })} />);

    await openSheet('Count', 'adjustable');

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      '2',
      '3',
      '4',
    ]);
  });
});
