import { formatDate, type DateContext } from '../../ui/date-format.ts';
import type { GlowFilter, GlowSnapshot } from './glow-queries.ts';

const WORDS_BY_FILTER: Record<GlowFilter, { glowName: string; noun: string; presentTense: string; pastTense: string }> =
  {
    all: { glowName: 'glow', noun: 'route', presentTense: 'run, walk or ride', pastTense: 'moved' },
    run: { glowName: 'running glow', noun: 'run', presentTense: 'run', pastTense: 'ran' },
    walk: { glowName: 'walking glow', noun: 'walk', presentTense: 'walk', pastTense: 'walked' },
    ride: { glowName: 'riding glow', noun: 'ride', presentTense: 'ride', pastTense: 'rode' },
  };

export function formatNoGlowHint(filter: GlowFilter, minUserCount: number): { title: string; message: string } {
  const { glowName, noun, presentTense } = WORDS_BY_FILTER[filter];
  return {
    title: `No ${glowName} here yet`,
    message: `A street lights up once ${minUserCount} different people ${presentTense} it. Your next ${noun} counts.`,
  };
}

/** Returns the lines that follow a street's user count. */
export function formatUserCountCaption(filter: GlowFilter): string[] {
  return [`different people ${WORDS_BY_FILTER[filter].pastTense} here`, 'in the last 90 days'];
}

function formatFetchTime(fetchedAt: number, context: DateContext): string {
  const time = formatDate(fetchedAt, 'time', context);
  const isToday = formatDate(fetchedAt, 'dayMonthYear', context) === formatDate(context.nowMs, 'dayMonthYear', context);
  return isToday ? time : `${formatDate(fetchedAt, 'dayMonth', context)}, ${time}`;
}

export function formatOfflineMessage(snapshot: GlowSnapshot | null, context: DateContext): string {
  if (!snapshot?.polylines.length) return 'You’re offline. You can still record.';
  return `You’re offline. Showing glow from ${formatFetchTime(snapshot.fetchedAt, context)}.`;
}
