import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { navigateBack } from '../../ui/navigate-back.ts';
import { Screen } from '../../ui/Screen.tsx';
import { hasRoute } from '../activities/activity-route.ts';
import { DeleteActivityDialog } from '../activities/DeleteActivityDialog.tsx';
import { useActivity } from '../activities/use-activity.ts';
import { ActivityPosts } from '../posts/ActivityPosts.tsx';
import { MissingActivityScreen } from './MissingActivityScreen.tsx';
import { PersonalBestBadges } from './PersonalBestBadges.tsx';
import { SplitsSection } from './SplitsSection.tsx';
import { SummaryActions } from './SummaryActions.tsx';
import { SummaryFooter } from './SummaryFooter.tsx';
import { SummaryHeading } from './SummaryHeading.tsx';
import { SummaryLayout } from './SummaryLayout.tsx';
import { SummaryNotices } from './SummaryNotices.tsx';
import { SummaryStatistics } from './SummaryStatistics.tsx';
import { UploadFailureNotice } from './UploadFailureNotice.tsx';
import { VisibilityRow } from './VisibilityRow.tsx';

export function SummaryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ActivitySummary key={id} activityId={id} />;
}

function ActivitySummary({ activityId }: { activityId: string }): ReactNode {
  const storedActivity = useActivity(activityId);
  const [wasOpenedUnsaved] = useState(storedActivity?.isSaved === false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);

  function leaveScreen(): void {
    setIsLeaving(true);
    navigateBack();
  }

  if (!storedActivity) return isLeaving ? <Screen /> : <MissingActivityScreen />;

  const { activity, isSaved } = storedActivity;
  const openDeleteDialog = (): void => setIsConfirmingDeletion(true);
  return (
    <SummaryLayout
      activity={activity}
      footer={wasOpenedUnsaved && <SummaryFooter activity={activity} isSaved={isSaved} onDiscard={openDeleteDialog} />}
    >
      <SummaryHeading activity={activity} />
      <SummaryStatistics activity={activity} isSaved={isSaved} />
      <UploadFailureNotice activityId={activityId} />
      <SummaryNotices activity={activity} />
      <PersonalBestBadges activityId={activityId} />
      {hasRoute(activity) && <VisibilityRow activity={activity} />}
      {hasRoute(activity) && <SplitsSection activity={activity} />}
      <ActivityPosts activity={activity} />
      <SummaryActions activity={activity} isSaved={isSaved} onDelete={openDeleteDialog} />
      <DeleteActivityDialog
        activity={activity}
        isSaved={isSaved}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onDeleted={leaveScreen}
      />
    </SummaryLayout>
  );
}
