import { useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../data/device-hooks.ts';
import { useUserServices } from '../../data/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Header } from '../../ui/Header.tsx';
import { spacing } from '../../ui/tokens.ts';
import { OfflineBanner } from '../query-status/OfflineBanner.tsx';
import { getLatestImportQuery } from './import-queries.ts';

/** The header of every view, with a banner while the import's progress cannot be read. */
export function ImportHeader(): ReactNode {
  const isOnline = useIsOnline();
  const { isError, refetch } = useQuery({ ...getLatestImportQuery(useUserServices()), enabled: false });

  return (
    <>
      <Header title="Import activities" />
      <OfflineBanner consequence="Connect to import." style={styles.banner} />
      {isOnline && isError && (
        <Banner
          icon={CloudAlert}
          message="Couldn’t check imports"
          action={{ label: 'Retry', onPress: () => void refetch() }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.screenMargin, marginVertical: spacing.sm } });
