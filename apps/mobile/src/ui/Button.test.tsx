import { expect, it, jest } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button.tsx';

it('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each([{ isPending: true }, { isDisabled: true }])('ignores a press with %j', async (stateProps) => {
  const onPress = jest.fn();
  await render(<Button label="Save" onPress={onPress} {...stateProps} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('reports the pending state to screen readers', async () => {
  await render(<Button label="Save" onPress={jest.fn()} isPending />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
