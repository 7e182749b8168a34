import type { ActivityType } from '@streetglow/core/activity';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import SportShoe from 'lucide-react-native/icons/sport-shoe';

export const ACTIVITY_TYPE_ICONS: Record<ActivityType, LucideIcon> = { run: SportShoe, walk: Footprints, ride: Bike };
