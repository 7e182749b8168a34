import type { ReactNode } from 'react';
import { Text } from './Text.tsx';
import { useIsSmallScreen } from './use-is-small-screen.ts';

/** The large heading at the top of a screen's content. A small screen gets a smaller one, without forced line breaks. */
export function ScreenTitle({ children }: { children: string }): ReactNode {
  const isSmallScreen = useIsSmallScreen();
  return (
    <Text role="heading" variant={isSmallScreen ? 'heading' : 'title'}>
      {isSmallScreen ? children.replaceAll('\n', ' ') : children}
    </Text>
  );
}
