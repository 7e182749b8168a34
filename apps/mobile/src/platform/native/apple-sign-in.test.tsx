import { expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle, AppleAuthenticationScope } from 'expo-apple-authentication';
import { appleSignIn } from './apple-sign-in.ts';

const mockSignIn = jest.fn<(options: object) => Promise<object>>();
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  formatFullName: (name: { givenName: string; familyName: string }) => `${name.givenName} ${name.familyName}`,
  signInAsync: (options: object) => mockSignIn(options),
}));

const TOKENS = { identityToken: 'identity-token', authorizationCode: 'authorization-code' };

it('requests the name and e-mail address with the unhashed nonce', async () => {
  mockSignIn.mockResolvedValue(TOKENS);

  await appleSignIn.requestCredential('nonce');

  expect(mockSignIn).toHaveBeenLastCalledWith({
    nonce: 'nonce',
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
});

it('returns the tokens and the name of a first authorization', async () => {
  mockSignIn.mockResolvedValue({ ...TOKENS, fullName: { givenName: 'Ana', familyName: 'Silva' } });

  expect(await appleSignIn.requestCredential('nonce')).toEqual({ ...TOKENS, fullName: 'Ana Silva' });
});

it('returns no name for a later authorization', async () => {
  mockSignIn.mockResolvedValue({ ...TOKENS, fullName: { givenName: null, familyName: null } });

  expect(await appleSignIn.requestCredential('nonce')).toEqual({ ...TOKENS, fullName: null });
});

it('resolves to null when the user cancels', async () => {
  mockSignIn.mockRejectedValue(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await appleSignIn.requestCredential('nonce')).toBeNull();
});

it('rejects for any other error code', async () => {
  mockSignIn.mockRejectedValue(Object.assign(new Error('Failed'), { code: 'ERR_REQUEST_FAILED' }));

  await expect(appleSignIn.requestCredential('nonce')).rejects.toThrow('Failed');
});

it('renders the white button fully rounded', async () => {
  await render(<appleSignIn.Button height={54} onPress={jest.fn()} />);

  expect(screen.root?.props).toMatchObject({ buttonStyle: AppleAuthenticationButtonStyle.WHITE, cornerRadius: 27 });
});
