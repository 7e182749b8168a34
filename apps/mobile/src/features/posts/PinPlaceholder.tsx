import type { UseQueryResult } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../ui/Header.tsx';
import { LoadingState } from '../../ui/LoadingState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { SkeletonRows } from '../../ui/SkeletonRows.tsx';
import { spacing } from '../../ui/tokens.ts';
import { UnavailableState } from '../../ui/UnavailableState.tsx';
import { QueryErrorState } from '../query-status/QueryErrorState.tsx';
import { useHeroHeight } from './PinHero.tsx';

/** Pin Detail without a pin: loading, failed or unavailable. */
export function PinPlaceholder({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isFetching) return <PinSkeleton />;
  return (
    <ScrollScreen header={<Header />}>
      {query.isError ? (
        <QueryErrorState query={query} subject="this pin" />
      ) : (
        <UnavailableState
          icon={MapPinOff}
          title="Pin not available"
          message="It was deleted, or it isn’t shared with you."
        />
      )}
    </ScrollScreen>
  );
}

function PinSkeleton(): ReactNode {
  const heroHeight = useHeroHeight('photo');
  return (
    <Screen isFullBleed header={<Header isFloating />}>
      <LoadingState label="Loading the pin">
        <Skeleton height={heroHeight} radius={0} />
        <View style={styles.content}>
          <SkeletonRows rowCount={1} avatarSize={44} />
          <Skeleton />
          <Skeleton width="60%" />
        </View>
      </LoadingState>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, paddingHorizontal: spacing.screenMargin } });
