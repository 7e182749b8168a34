import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { ActionSheet } from './ActionSheet.tsx';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function TestMenu({ onShare }: { onShare: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Share', onPress: onShare }];
  return <ActionSheet isVisible={isVisible} title="Activity" actions={actions} onClose={() => setIsVisible(false)} />;
}

it('runs the selected action once', async () => {
  const onShare = jest.fn();
  await render(<TestMenu onShare={onShare} />);

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(onShare).toHaveBeenCalledTimes(1);
});

it('runs no action when it is closed', async () => {
  const onShare = jest.fn();
  await render(<TestMenu onShare={onShare} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onShare).not.toHaveBeenCalled();
});

it('closes on the Android back button', async () => {
  await render(<TestMenu onShare={jest.fn()} />);

  await fireEvent(screen.getByLabelText('Activity'), 'requestClose');

  expect(screen.queryByRole('heading', { name: 'Activity' })).toBeNull();
});
