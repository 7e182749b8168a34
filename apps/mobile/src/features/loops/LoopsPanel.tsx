import type { ReactNode } from 'react';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE } from '../../ui/tokens.ts';
import { useBottomPadding } from '../../ui/use-bottom-padding.ts';
import { DockedPanel } from '../map/DockedPanel.tsx';
import { usePanelLayout } from './use-panel-layout.ts';

export function LoopsPanel({ children }: { children: ReactNode }): ReactNode {
  const { padding, gap } = usePanelLayout();
  const paddingBottom = useBottomPadding();
  return (
    <DockedPanel contentStyle={{ padding, paddingBottom, gap }}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        Loops from here
      </Text>
      {children}
    </DockedPanel>
  );
}
