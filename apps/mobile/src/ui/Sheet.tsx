import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { SheetPanel, type SheetContentProps } from './SheetPanel.tsx';
import { useModalVisibility } from './use-modal-visibility.ts';

type SheetProps = SheetContentProps & {
  /** Called after the exit animation, once iOS can present another modal or a system picker. */
  onHidden?: () => void;
};

/** A modal bottom sheet. `onClose` reports a downward drag, a press outside, the Close button and Android's back button. */
export function Sheet(props: SheetProps): ReactNode {
  const isVisible = useModalVisibility(props.isVisible);

  // The last visible props stay rendered during the exit animation, so callers can clear their state on close.
  const [renderedProps, setRenderedProps] = useState<SheetProps | null>(null);
  if (isVisible && renderedProps !== props) setRenderedProps(props);
  const unmountModal = useCallback(() => setRenderedProps(null), []);

  const isMounted = renderedProps !== null;
  const notifyHidden = useEffectEvent(() => props.onHidden?.());
  useEffect(() => (isMounted ? () => notifyHidden() : undefined), [isMounted]);

  if (!renderedProps) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={renderedProps.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...renderedProps} isVisible={isVisible} onExitAnimationEnd={unmountModal} />
    </Modal>
  );
}
