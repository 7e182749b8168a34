import type { ActivityType } from '@streetglow/core/activity';
import { formatDistance, joinMeasurement } from '@streetglow/core/units';
import { useCallback, useState, type ReactNode } from 'react';
import { useUnitSystem } from '../../data/account.ts';
import { useLocalData } from '../../data/local-data.ts';
import { useUserServices, type UserServices } from '../../data/services.ts';
import { Card } from '../../ui/Card.tsx';
import { Statistic } from '../../ui/Statistic.tsx';
import { StatisticRow } from '../../ui/StatisticRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { useIsSmallScreen } from '../../ui/use-is-small-screen.ts';
import { useCurrentWeekStart } from '../activities/activity-totals.ts';
import { formatTotalTime, formatWeek } from './history-format.ts';
import { listWeeklyTotals, WEEK_COUNT } from './weekly-totals.ts';
import { WeeklyChart } from './WeeklyChart.tsx';

export function WeeklyCard({ type }: { type: ActivityType | null }): ReactNode {
  const languageTag = useUserServices().platform.locale.getLanguageTag();
  const unitSystem = useUnitSystem();
  const numeralSize = useIsSmallScreen() ? 'sm' : 'md';
  const currentWeekStart = useCurrentWeekStart();
  const readWeeks = useCallback(
    (services: UserServices) => listWeeklyTotals(services, currentWeekStart, type),
    [currentWeekStart, type],
  );
  const weeks = useLocalData('activities', readWeeks);
  const [selectedIndex, setSelectedIndex] = useState(WEEK_COUNT - 1);

  const week = weeks[selectedIndex]!;
  const weekName = formatWeek(week.weekStart, currentWeekStart, languageTag);
  const distance = formatDistance(week.distanceMeters, unitSystem, 1);
  return (
    <Card>
      <Text role="heading" variant="label">
        {weekName}
      </Text>
      <StatisticRow>
        <Statistic label="Distance" size={numeralSize} {...distance} />
        <Statistic label="Time" size={numeralSize} {...formatTotalTime(week.movingSeconds)} />
        <Statistic label="Activities" size={numeralSize} value={String(week.activityCount)} />
      </StatisticRow>
      <WeeklyChart
        weeks={weeks}
        selectedIndex={selectedIndex}
        valueText={`${weekName}: ${joinMeasurement(distance)}`}
        languageTag={languageTag}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}
