import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice.tsx';

export function SensitiveDataNotice(): ReactNode {
  return (
    <Notice icon={Eye} message="The file shows your whole routes, hidden parts included. Keep it somewhere safe." />
  );
}
