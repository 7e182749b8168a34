import type { ReceivedPush } from '@streetglow/dev/server/preview-types.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { PanelCard } from './panel-controls.tsx';
import type { ConnectedPhone } from './use-phone.ts';

const MAX_PUSH_COUNT = 3;

export function NotificationsCard({
  snapshot,
  runCommand,
  pushes,
}: ConnectedPhone & { pushes: ReceivedPush[] }): ReactElement {
  const ownPushes = pushes.filter((push) => push.deviceToken === snapshot.deviceToken).slice(0, MAX_PUSH_COUNT);
  return (
    <PanelCard title="Notifications">
      {ownPushes.length === 0 && <p>Pushes appear here. Click one to open it.</p>}
      {ownPushes.map(({ title, body, routingData }, index) => (
        <button
          key={index}
          type="button"
          className="panel-item"
          onClick={() => runCommand((controls) => controls.tapNotification(routingData))}
        >
          <span>
            <strong>{title}</strong>
            <br />
            {body}
          </span>
          <ChevronRight size={18} />
        </button>
      ))}
    </PanelCard>
  );
}
