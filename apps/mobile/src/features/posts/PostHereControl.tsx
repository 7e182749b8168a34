import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useUserServices } from '../../data/services.ts';
import type { Recording } from '../recording/recording.ts';
import { RoundControl } from '../recording/controls/RoundControl.tsx';
import { openComposerAtPosition } from './composer/open-composer.ts';

export function PostHereControl({ recording }: { recording: Recording }): ReactNode {
  const services = useUserServices();
  return <RoundControl icon={Camera} label="Post Here" onPress={() => openComposerAtPosition(services, recording)} />;
}
