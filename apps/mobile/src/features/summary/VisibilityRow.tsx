import type { Activity } from '@streetglow/api/contracts/activities';
import type { TraceVisibility } from '@streetglow/core/activity';
import { useState, type ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import { useLocalWrite } from '../../data/use-local-write.ts';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { setTraceVisibility } from '../activities/activity-actions.ts';
import { VISIBILITY_CHOICES, VISIBILITY_OPTIONS } from '../activities/visibility-options.ts';

export function VisibilityRow({ activity }: { activity: Activity }): ReactNode {
  const services = useUserServices();
  const { runWrite, errorMessage } = useLocalWrite();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { label, icon } = VISIBILITY_CHOICES[activity.traceVisibility];

  function changeVisibility(visibility: TraceVisibility): void {
    runWrite(() => setTraceVisibility(services, activity.id, visibility));
  }

  return (
    <>
      <RowGroup>
        <ListRow title="Visibility" icon={icon} value={label} onPress={() => setIsSheetVisible(true)} />
      </RowGroup>
      <ErrorText message={errorMessage} />
      <OptionSheet
        isVisible={isSheetVisible}
        title="Who sees this route?"
        message="The grey parts, your times and your splits always stay private."
        options={VISIBILITY_OPTIONS}
        value={activity.traceVisibility}
        onChange={changeVisibility}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
