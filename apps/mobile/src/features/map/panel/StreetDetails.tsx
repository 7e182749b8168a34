import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../data/errors.ts';
import { useServices } from '../../../data/services.ts';
import { Button } from '../../../ui/Button.tsx';
import { LoadingState } from '../../../ui/LoadingState.tsx';
import { Numeral } from '../../../ui/Numeral.tsx';
import { Skeleton } from '../../../ui/Skeleton.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/tokens.ts';
import { useNearestSegment, type GlowFilter, type SegmentSearchArea } from '../../glow/glow-queries.ts';
import { formatUserCountCaption } from '../../glow/glow-text.ts';
import { PanelTitle } from './PanelTitle.tsx';

type StreetDetailsProps = { area: SegmentSearchArea; filter: GlowFilter; onClose: () => void };

const COUNT_FONT_SIZE = 56;

export function StreetDetails({ area, filter, onClose }: StreetDetailsProps): ReactNode {
  const { locale } = useServices().platform;
  const { data: segment, error, isPending, refetch } = useNearestSegment(area, filter);

  if (isPending) {
    return (
      <>
        <PanelTitle title={null} onClose={onClose} />
        <LoadingState style={styles.row}>
          <Skeleton width={64} height={44} />
          <Skeleton width="55%" height={36} />
        </LoadingState>
      </>
    );
  }
  if (segment) {
    const countText = segment.distinctUsers90d.toLocaleString(locale.getLanguageTag());
    const captionLines = formatUserCountCaption(filter);
    return (
      <>
        <PanelTitle title={segment.name ?? 'Unnamed path'} onClose={onClose} />
        <View accessible aria-label={[countText, ...captionLines].join(' ')} style={styles.row}>
          <Numeral value={countText} color="glow" size={COUNT_FONT_SIZE} />
          <Text variant="callout" color="textSecondary" style={styles.text}>
            {captionLines.join('\n')}
          </Text>
        </View>
      </>
    );
  }
  return (
    <>
      <PanelTitle title={error ? 'Couldn’t load this street' : 'Too far out'} onClose={onClose} />
      <View style={styles.row}>
        <Text variant="callout" color="textSecondary" style={styles.text}>
          {error ? getErrorMessage(error) : 'Zoom in and tap a glowing street to see how many people use it.'}
        </Text>
        {error && <Button label="Retry" variant="secondary" size="small" onPress={() => void refetch()} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 62, marginTop: spacing.sm },
  text: { flex: 1 },
});
