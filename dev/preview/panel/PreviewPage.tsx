import { fontSources } from '@streetglow/mobile/ui/fonts.ts';
import { useFonts } from 'expo-font';
import { clear as clearIndexedDb } from 'idb-keyval';
import { type ReactElement, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { DeviceCard } from './DeviceCard.tsx';
import { FeedbackCard } from './FeedbackCard.tsx';
import { MovementCard } from './MovementCard.tsx';
import { NotificationsCard } from './NotificationsCard.tsx';
import './panel.css';
import { PermissionsCard } from './PermissionsCard.tsx';
import { SignInCodesCard } from './SignInCodesCard.tsx';
import { useInbox } from './use-inbox.ts';
import { usePhone } from './use-phone.ts';

const STANDARD_SCREEN = { width: 390, height: 844 };
const SMALL_SCREEN = { width: 320, height: 568 };
/** The bezel plus the page's vertical margins. */
const FRAME_MARGIN_PIXELS = 56;

export function PreviewPage(): ReactElement {
  useFonts(fontSources);
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isSmallScreen, setSmallScreen] = useState(false);
  const [isPoweredOn, setPoweredOn] = useState(true);
  const phone = usePhone(frameRef);
  const inbox = useInbox();
  const screenSize = isSmallScreen ? SMALL_SCREEN : STANDARD_SCREEN;
  const scale = Math.min(1, useWindowDimensions().height / (screenSize.height + FRAME_MARGIN_PIXELS));

  async function relaunchApp(): Promise<void> {
    await frameRef.current?.contentWindow?.window.phoneControls?.flushStorage();
    frameRef.current?.contentWindow?.location.replace('/');
  }

  async function erasePhone(): Promise<void> {
    if (!confirm('Erase the simulated phone? Anything it has not uploaded is lost.')) return;
    // A running phone would write its state back.
    flushSync(() => setPoweredOn(false));
    localStorage.clear();
    await clearIndexedDb();
    setPoweredOn(true);
  }

  return (
    <div className="preview-page">
      <main className="phone-frame" data-small={isSmallScreen} style={{ ...screenSize, scale }}>
        {isPoweredOn && <iframe ref={frameRef} title="Phone" src={`${location.pathname}?phone`} />}
      </main>
      <aside className="panel" aria-label="Simulated phone">
        <header>
          <div>
            <h1>Streetglow preview</h1>
            <p>The real app and server, on a simulated phone in Montevideo.</p>
          </div>
          <div className="panel-actions">
            <button type="button" onClick={relaunchApp}>
              Relaunch app
            </button>
            <button type="button" onClick={erasePhone}>
              Erase phone
            </button>
          </div>
        </header>
        <div className="panel-column">
          <SignInCodesCard inbox={inbox} />
          {phone && <MovementCard {...phone} />}
          {phone && <FeedbackCard {...phone} />}
        </div>
        {phone && (
          <div className="panel-column">
            <DeviceCard {...phone} isSmallScreen={isSmallScreen} onSmallScreenChange={setSmallScreen} />
            <PermissionsCard {...phone} />
            <NotificationsCard {...phone} pushes={inbox?.pushes ?? []} />
          </div>
        )}
      </aside>
    </div>
  );
}
