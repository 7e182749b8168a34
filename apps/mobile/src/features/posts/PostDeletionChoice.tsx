import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../../ui/OptionRow.tsx';
import { useActivityPins } from './post-queries.ts';

type PostDeletionChoiceProps = {
  activityId: string;
  shouldDeletePosts: boolean;
  onChange: (shouldDeletePosts: boolean) => void;
};

/** Asks what happens to the posts of an activity that is being discarded or deleted, if it has any. */
export function PostDeletionChoice({ activityId, shouldDeletePosts, onChange }: PostDeletionChoiceProps): ReactNode {
  const pinCount = useActivityPins(activityId).length;
  if (pinCount === 0) return null;

  const subject = pinCount === 1 ? 'its pin' : `its ${pinCount} pins`;
  return (
    <View role="radiogroup" aria-label="Pins of this activity">
      <OptionRow
        icon={MapPin}
        title={`Keep ${subject}`}
        isSelected={!shouldDeletePosts}
        onPress={() => onChange(false)}
      />
      <OptionRow
        icon={Trash}
        title={`Delete ${subject} too`}
        isSelected={shouldDeletePosts}
        onPress={() => onChange(true)}
      />
    </View>
  );
}
