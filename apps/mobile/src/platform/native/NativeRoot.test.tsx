import { beforeEach, expect, it, jest } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { Text } from 'react-native';
import { NativeRoot } from './NativeRoot.tsx';

jest.mock('expo-splash-screen');
jest.spyOn(console, 'error').mockReturnValue();

beforeEach(() => {
  jest.clearAllMocks();
});

function TestApp({ services }: { services: string }) {
  return <Text>{services}</Text>;
}

async function renderWithFullDisk() {
  const getServices = jest.fn<() => string>(() => {
    throw new Error('database or disk is full');
  });
  await render(<NativeRoot getServices={getServices} App={TestApp} />);
  return getServices;
}

it('explains that the data cannot be opened', async () => {
  await renderWithFullDisk();

  expect(screen.getByRole('heading', { name: 'Can’t open your data' })).toBeOnTheScreen();
});

it('hides the splash screen that would cover the error', async () => {
  await renderWithFullDisk();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('renders the app when Retry succeeds', async () => {
  const getServices = await renderWithFullDisk();
  getServices.mockReturnValue('services');

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('services')).toBeOnTheScreen();
});

it('reports a failed Retry', async () => {
  await renderWithFullDisk();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
});
