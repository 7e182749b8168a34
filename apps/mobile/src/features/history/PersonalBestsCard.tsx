import { formatDuration } from '@streetglow/core/units';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalData } from '../../data/local-data.ts';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Numeral } from '../../ui/Numeral.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../ui/tokens.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { listPersonalBests, type PersonalBest } from './personal-bests.ts';

export function PersonalBestsCard(): ReactNode {
  const personalBests = useLocalData('activities', listPersonalBests);
  if (personalBests.every(({ effort }) => effort === null)) return null;
  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="label" style={styles.title}>
          Fastest runs
        </Text>
        <Icon icon={Trophy} color="accent" size={18} />
      </View>
      <View style={styles.tiles}>
        {personalBests.map((personalBest) => (
          <PersonalBestTile key={personalBest.label} {...personalBest} />
        ))}
      </View>
    </Card>
  );
}

function PersonalBestTile({ label, shortLabel, effort }: PersonalBest): ReactNode {
  const duration = formatDuration(effort?.durationSeconds ?? null);
  const content = (
    <>
      <Numeral value={duration} size="xs" color={effort ? 'text' : 'textSecondary'} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {shortLabel}
      </Text>
    </>
  );
  if (!effort) {
    return (
      <View accessible role="group" aria-label={`Fastest ${label}: none yet`} style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Fastest ${label}: ${duration}`}
      onPress={() => router.navigate(`/activity/${effort.activityId}`)}
      style={[styles.tile, styles.pressableTile]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  tiles: { flexDirection: 'row', gap: 6 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  pressableTile: { backgroundColor: colors.surfaceRaised },
});
