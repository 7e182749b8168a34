import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SliderRow } from './SliderRow.tsx';

it.each([
  { value: 400, actionName: 'increment', expectedValue: 450 },
  { value: 400, actionName: 'decrement', expectedValue: 350 },
  { value: 1000, actionName: 'increment', expectedValue: 1000 },
  { value: 200, actionName: 'decrement', expectedValue: 200 },
])(
  'commits $expectedValue after a screen-reader $actionName from $value',
  async ({ value, actionName, expectedValue }) => {
    const onChangeEnd = jest.fn();
    const range = { min: 200, max: 1000, step: 50 };
    await render(
      <SliderRow label="Radius" unit="m" value={value} {...range} onChange={jest.fn()} onChangeEnd={onChangeEnd} />,
    );

    await fireEvent(screen.getByRole('adjustable', { name: 'Radius' }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onChangeEnd).toHaveBeenCalledWith(expectedValue);
  },
);
