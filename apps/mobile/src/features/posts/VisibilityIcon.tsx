import type { PostVisibility } from '@streetglow/core/privacy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { POST_VISIBILITY_OPTIONS } from '../privacy/post-visibility-options.ts';

export function VisibilityIcon({ visibility }: { visibility: PostVisibility }): ReactNode {
  const { icon, label } = POST_VISIBILITY_OPTIONS[visibility];
  return (
    <View accessible role="img" aria-label={`Visible to: ${label}`}>
      <Icon icon={icon} color="textSecondary" size={18} />
    </View>
  );
}
