import type { PostVisibility } from '@streetglow/core/privacy';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { SheetOption } from '../../ui/OptionSheet.tsx';

export const POST_VISIBILITY_OPTIONS: Record<PostVisibility, Required<SheetOption<PostVisibility>>> = {
  everyone: { value: 'everyone', label: 'Everyone', description: 'Anyone on Streetglow', icon: Globe },
  friends: { value: 'friends', label: 'Friends', description: 'All of your friends', icon: Users },
  selected: {
    value: 'selected',
    label: 'Selected people',
    description: 'Friends you pick for each pin',
    icon: UserCheck,
  },
  only_me: { value: 'only_me', label: 'Only me', description: 'A private note on your map', icon: Lock },
};
