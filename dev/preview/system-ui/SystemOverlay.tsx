import type { Clock } from '@streetglow/core/clock';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, useSyncExternalStore } from 'react';
import { createPortal } from 'react-dom';
import type { PhoneStore } from '../phone/phone-store.ts';
import './system-ui.css';

type SystemOverlayProps = { store: PhoneStore; clock: Clock; isUsingLocation: () => boolean };

const timeFormat = new Intl.DateTimeFormat('en-GB', { hour: 'numeric', minute: '2-digit' });

/** The status bar, home indicator and lock screen, above the app and its modals. */
export function SystemOverlay({ store, clock, isUsingLocation }: SystemOverlayProps): ReactElement {
  const isLocked = useSyncExternalStore(store.subscribeToChanges, () => store.getState().isLocked);
  const isOnline = useSyncExternalStore(store.subscribeToChanges, () => store.getState().isOnline);
  const timeText = useSyncExternalStore(store.subscribeToChanges, () => timeFormat.format(clock.getTimeMs()));
  const hasLocationIndicator = useSyncExternalStore(store.subscribeToChanges, isUsingLocation);

  return createPortal(
    <>
      {isLocked && (
        <section className="lock-screen" aria-label="Lock screen">
          <Lock size={22} />
          <span className="system-time" data-time={timeText} />
          <button type="button" onClick={() => store.updateState({ isLocked: false })}>
            Unlock
          </button>
        </section>
      )}
      <div className="status-bar" aria-hidden>
        <span className="system-time" data-time={isLocked ? '' : timeText}>
          {hasLocationIndicator && <Navigation size={12} fill="currentColor" />}
        </span>
        <span>
          {isOnline ? <Wifi size={17} strokeWidth={2.5} /> : <Plane size={16} fill="currentColor" />}
          <BatteryFull size={24} />
        </span>
      </div>
      <div className="home-indicator" />
    </>,
    document.body,
  );
}
