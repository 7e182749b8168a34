export { SignedInLayout as default } from '../../features/navigation/SignedInLayout.tsx';

/** Puts the tabs under a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };
