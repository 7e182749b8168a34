import type { ReactNode } from 'react';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { radii, sizes } from '../../ui/tokens.ts';
import { ImportHeader } from './ImportHeader.tsx';

export function LoadingView(): ReactNode {
  return (
    <ScrollScreen header={<ImportHeader />} footer={<Skeleton height={sizes.button} />}>
      <LoadingState>
        <Skeleton width="55%" height={30} />
        <Skeleton width="70%" height={30} />
        <Skeleton width="90%" />
        <Skeleton width="60%" />
        <Skeleton width="100%" height={240} radius={radii.card} />
      </LoadingState>
    </ScrollScreen>
  );
}
