import type { Activity } from '@streetglow/api/contracts/activities';
import type { UnverifiedReason } from '@streetglow/core/activity';

type Explanation = { title: string; message: string };

export function describeUnverifiedReason(
  reason: UnverifiedReason,
  { type, source }: Pick<Activity, 'type' | 'source'>,
): Explanation {
  switch (reason) {
    case 'no_movement':
      return { title: 'Too short to check', message: `There wasn’t enough movement to check this ${type}.` };
    case 'missing_steps':
      return {
        title: 'No step data',
        message:
          source === 'imported'
            ? `The file has no steps or cadence, so this ${type} couldn’t be checked.`
            : `Your phone didn’t share a step count, so this ${type} couldn’t be checked.`,
      };
    case 'too_few_steps':
      return {
        title: 'Too few steps for the distance',
        message: 'That can happen in a vehicle, on a bike, or with your phone in a stroller.',
      };
    case 'too_many_steps':
      return {
        title: 'More steps than expected',
        message:
          type === 'ride'
            ? 'The step count looks more like a run or a walk. Very bumpy ground can cause that too.'
            : 'That can happen on a treadmill, or when GPS misses much of the way.',
      };
    case 'too_fast':
      return {
        title: `Too fast for a ${type}`,
        message: 'That can happen when recording carries on in a vehicle, or when GPS jumps around.',
      };
    case 'vehicle_motion':
      return {
        title: 'Moved like a motor vehicle',
        message: 'The speed and quick starts look more like a car or a bus than a bike.',
      };
  }
}
