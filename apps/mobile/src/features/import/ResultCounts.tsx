import type { ImportSummary } from '@streetglow/api/contracts/imports';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card.tsx';
import { Statistic } from '../../ui/Statistic.tsx';
import { StatisticRow } from '../../ui/StatisticRow.tsx';

export function ResultCounts({ summary }: { summary: ImportSummary }): ReactNode {
  const { imported, duplicate, skipped, failed } = summary.resultCounts;
  return (
    <Card>
      <StatisticRow>
        <Statistic label="Added" value={String(imported)} align="center" />
        <Statistic label="Skipped" value={String(duplicate + skipped)} align="center" />
        <Statistic label="Failed" value={String(failed)} align="center" />
      </StatisticRow>
    </Card>
  );
}
