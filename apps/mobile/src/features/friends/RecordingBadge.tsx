import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge.tsx';

export function RecordingBadge(): ReactNode {
  return <Badge label="Recording now" tone="success" icon={Radio} />;
}
