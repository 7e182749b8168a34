import { TRACE_VISIBILITIES } from '@streetglow/core/activity';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

export const VISIBILITY_CHOICES = {
  everyone: {
    label: 'Everyone',
    description: 'Counts toward the anonymous glow if verified. Only friends see the line as yours.',
    icon: Globe,
  },
  friends: { label: 'Friends', description: 'Friends see the line. It adds no glow.', icon: Users },
  only_me: { label: 'Only me', description: 'Nobody else sees it. It adds no glow.', icon: Lock },
};

export const VISIBILITY_OPTIONS = TRACE_VISIBILITIES.map((value) => ({ value, ...VISIBILITY_CHOICES[value] }));
