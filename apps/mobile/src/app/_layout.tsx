export { RecoveryScreen as ErrorBoundary } from '../features/navigation/RecoveryScreen.tsx';
export { RootLayout as default } from '../features/navigation/RootLayout.tsx';
