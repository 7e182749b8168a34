import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { ACTIVITY_TYPE_ICONS } from '../../activities/activity-icons.ts';
import { ACTIVITY_TYPE_OPTIONS } from '../../activities/activity-labels.ts';
import { LiveShareStartRow } from '../../live/LiveShareStartRow.tsx';
import { RouteControl } from '../../route-following/RouteControl.tsx';
import { VoiceControl } from '../../voice/VoiceControl.tsx';
import { ControlRow } from '../controls/ControlRow.tsx';
import { selectedActivityTypeAtom, useSelectedActivityType } from '../selected-activity-type.ts';
import { StartButton } from './StartButton.tsx';

const TYPE_OPTIONS = ACTIVITY_TYPE_OPTIONS.map((option) => ({ ...option, icon: ACTIVITY_TYPE_ICONS[option.value] }));

export function StartControls(): ReactNode {
  const type = useSelectedActivityType();
  const setType = useSetAtom(selectedActivityTypeAtom);
  return (
    <>
      <SegmentedControl
        label="Activity type"
        options={TYPE_OPTIONS}
        value={type}
        onChange={(value) => setType(value)}
      />
      <LiveShareStartRow />
      <ControlRow alignItems="center" leading={<RouteControl />} trailing={<VoiceControl />}>
        <StartButton type={type} />
      </ControlRow>
    </>
  );
}
