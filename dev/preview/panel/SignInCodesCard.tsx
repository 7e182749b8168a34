import { DEMO_ACCOUNT } from '@streetglow/dev/demo/demo-constants.ts';
import type { Inbox } from '@streetglow/dev/server/preview-types.ts';
import type { ReactElement } from 'react';
import { PanelCard } from './panel-controls.tsx';

const MAX_CODE_COUNT = 3;

export function SignInCodesCard({ inbox }: { inbox: Inbox | null }): ReactElement {
  return (
    <PanelCard title="Sign-in codes">
      <p>
        Sign in as <strong>{DEMO_ACCOUNT.email}</strong> for the demo account, or with any other address for a new one.
        The code arrives here.
      </p>
      {inbox?.codes.slice(0, MAX_CODE_COUNT).map(({ email, code }) => (
        <div key={email + code} className="panel-item">
          <span>{email}</span>
          <output aria-label={`Code for ${email}`}>{code}</output>
        </div>
      ))}
      {inbox === null && (
        <p className="panel-notice" role="alert">
          The development server has stopped. Start it with npm run dev.
        </p>
      )}
    </PanelCard>
  );
}
