export { SignInCodeScreen as default } from '../../features/sign-in/SignInCodeScreen.tsx';
