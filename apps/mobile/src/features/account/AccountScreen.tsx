import { formatDistance } from '@streetglow/core/units';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useTrimSettings, useUnitSystem } from '../../data/account.ts';
import { useServices } from '../../data/services.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { CountBadge } from '../../ui/CountBadge.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { ScrollScreen } from '../../ui/ScrollScreen.tsx';
import { Statistic } from '../../ui/Statistic.tsx';
import { Text } from '../../ui/Text.tsx';
import { MAX_FONT_SCALE, spacing } from '../../ui/tokens.ts';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { WebLink } from '../../ui/WebLink.tsx';
import { useActivityTotals } from '../activities/activity-totals.ts';
import { useFriendRequestCount } from '../friends/friend-queries.ts';
import { UserAvatar } from '../media/UserAvatar.tsx';
import { summarizeTrimSettings } from '../privacy/privacy-labels.ts';
import { NotificationsRow } from '../push/NotificationsRow.tsx';
import { SignOutRow } from './SignOutRow.tsx';

export function AccountScreen(): ReactNode {
  const privacySummary = summarizeTrimSettings(useTrimSettings());
  const friendRequestCount = useFriendRequestCount();
  return (
    <ScrollScreen contentStyle={styles.content}>
      <ProfileHeader />
      <TotalsCard />
      <RowGroup>
        <ListRow icon={List} title="History" onPress={() => router.navigate('/history')} />
        <ListRow
          icon={Users}
          title="Friends"
          trailing={<CountBadge count={friendRequestCount} suffix="new" />}
          onPress={() => router.navigate(friendRequestCount > 0 ? '/friends?tab=incoming' : '/friends')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          subtitle={privacySummary}
          onPress={() => router.navigate('/privacy')}
        />
        <NotificationsRow />
        <ListRow icon={Ruler} title="Units and voice" onPress={() => router.navigate('/units')} />
      </RowGroup>
      <RowGroup>
        <ListRow icon={Download} title="Import activities" onPress={() => router.navigate('/import')} />
        <ListRow icon={Share} title="Export my data" onPress={() => router.navigate('/export')} />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          hasChevron={false}
          onPress={() => router.navigate('/delete-account')}
        />
      </RowGroup>
      <AccountFootnote />
    </ScrollScreen>
  );
}

function ProfileHeader(): ReactNode {
  const account = useAccount();
  const { displayName, handle } = account;
  return (
    <View style={styles.profile}>
      <UserAvatar user={account} size={useIsSmallScreen() ? 56 : 68} />
      <View style={styles.names}>
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {displayName}
        </Text>
        <Text variant="callout" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          @{handle}
        </Text>
      </View>
      <Button
        label="Edit"
        accessibilityLabel="Edit profile"
        variant="secondary"
        size="small"
        onPress={() => router.navigate('/edit-profile')}
      />
    </View>
  );
}

function TotalsCard(): ReactNode {
  const { thisWeek, allTime } = useActivityTotals();
  const unitSystem = useUnitSystem();
  const size = useIsSmallScreen() ? 'sm' : 'md';
  return (
    <Card style={styles.totals}>
      <Statistic label="This week" size={size} {...formatDistance(thisWeek.distanceMeters, unitSystem, 1)} />
      <Statistic label="All time" size={size} {...formatDistance(allTime.distanceMeters, unitSystem, 0)} />
      <Statistic label="Activities" size={size} value={String(allTime.activityCount)} />
    </Card>
  );
}

function AccountFootnote(): ReactNode {
  const { email } = useAccount();
  const { apiUrl } = useServices();
  return (
    <View>
      {email ? (
        <Text variant="footnote" color="textSecondary" align="center">
          Signed in as {email}
        </Text>
      ) : null}
      <View style={styles.links}>
        <WebLink label="Terms" url={`${apiUrl}/terms`} />
        <WebLink label="Privacy Policy" url={`${apiUrl}/privacy`} />
      </View>
      <Text variant="footnote" color="textSecondary" align="center">
        {'Streets © OpenStreetMap contributors\nCities from GeoNames'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  profile: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  // Columns take the width of their content, because the all-time distance can have five digits.
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingRight: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  names: { flex: 1 },
});
