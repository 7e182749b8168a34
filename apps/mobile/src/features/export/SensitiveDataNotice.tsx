import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice.tsx';

export function SensitiveDataNotice(): ReactNode {
  return <Notice icon={Eye} message="Keep the file safe: it shows the hidden parts of your routes." />;
}
