import type { UserServices } from '../../data/services.ts';

const DISTANCES = [
  { label: '1 km', shortLabel: '1 km', column: 'best_1k_seconds' },
  { label: '5 km', shortLabel: '5 km', column: 'best_5k_seconds' },
  { label: '10 km', shortLabel: '10 km', column: 'best_10k_seconds' },
  { label: 'half marathon', shortLabel: 'Half', column: 'best_half_marathon_seconds' },
] as const;

export type PersonalBest = {
  label: string;
  shortLabel: string;
  /** Null until a run covers the distance. */
  effort: { activityId: string; durationSeconds: number } | null;
};

/** Returns the fastest effort at each distance. Of two equal efforts, the earlier one counts. */
export function listPersonalBests({ platform, userId }: UserServices): PersonalBest[] {
  return DISTANCES.map(({ label, shortLabel, column }) => ({
    label,
    shortLabel,
    effort: platform.database.getFirstRow(
      `select id as activityId, ${column} as durationSeconds from activities
       where user_id = ? and state = 'saved' and ${column} > 0 order by ${column}, started_at limit 1`,
      [userId],
    ),
  }));
}
