import { SECOND_MS } from '@streetglow/core/clock';
import * as fc from 'fast-check';
import { logBackgroundError } from '../../src/data/errors.ts';
import { countUploads } from '../../src/data/uploads.ts';
import type { TestPhone } from '../test-phone.ts';
import { waitUntilAppIsIdle, type ScheduledPhone } from './scheduled-phone.ts';

/** The user's changes to one kind of data, with the state that they must lead to. */
export type UploadModel = {
  /** `choice` selects the item and the change. */
  applyChange(services: TestPhone, choice: number): void;
  downloadChanges?(services: TestPhone): Promise<void>;
  getExpectedState(): unknown;
  readLocalState?(services: TestPhone): unknown;
  loadServerState(): Promise<unknown>;
};

const STEP_WEIGHTS = {
  changeData: 6,
  completeRequest: 3,
  duplicateRequest: 2,
  delayResponse: 2,
  dropRequest: 1,
  delayRequestPastTimeout: 2,
  respondAfterTimeout: 1,
  respondWithBadGateway: 1,
  deliverDelayedRequest: 2,
  restartApp: 1,
  startSlowDownload: 1,
  changeClock: 1,
};

type Step = { action: keyof typeof STEP_WEIGHTS; choice: number };

const actionArbitrary = fc.oneof(
  ...Object.entries(STEP_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
);

/** The 60 values select independently among 3, 4 and 5 alternatives. */
const choiceArbitrary = fc.nat(59);
const firstStepArbitrary = fc.record({ action: fc.constant('changeData'), choice: choiceArbitrary });
const stepArbitrary = fc.record({ action: actionArbitrary, choice: choiceArbitrary });

export const scheduleArbitrary = fc
  .tuple(firstStepArbitrary, fc.array(stepArbitrary, { minLength: 5, maxLength: 19, size: 'max' }))
  .map((steps) => steps.flat() as Step[]);

export async function applyStep(phone: ScheduledPhone, model: UploadModel, { action, choice }: Step) {
  const services = phone.getServices();
  if (action === 'changeData') model.applyChange(services, choice);
  else if (action === 'startSlowDownload') await startSlowDownload(phone, model);
  else if (action === 'changeClock') services.platform.clock.advanceTime((choice - 30) * SECOND_MS);
  else if (action === 'restartApp') phone.restartApp();
  else await phone.network[action](choice);
  await waitUntilAppIsIdle();

  if (phone.network.hasPendingRequests() || countUploads(services) === 0) return;
  // Skips the retry delay, so that the next step has a request to act on.
  void phone.getServices().uploadQueue.processUploads();
  await waitUntilAppIsIdle();
}

/** The server answers at once, so the response can be stale by the time that a later step delivers it. */
async function startSlowDownload(phone: ScheduledPhone, model: UploadModel) {
  model.downloadChanges?.(phone.getServices()).catch(logBackgroundError);
  await waitUntilAppIsIdle();
  await phone.network.delayResponse(-1);
}

export function selectItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length]!;
}
