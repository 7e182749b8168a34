import { readFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';
import type { Coordinate } from '@streetglow/core/geometry';
import type { PhoneControls, PhoneSettings } from '@streetglow/dev/preview/phone/phone-controls.ts';
import type { Movement } from '@streetglow/dev/simulation/movement.ts';
import { createRequestFaults } from './request-faults.ts';
import type { TestServer } from './test-server.ts';

export type Phone = ReturnType<typeof createPhone>;

type PermissionChange = Parameters<PhoneControls['setPermission']>;

const LONG_PRESS_DURATION_MS = 900;
const LAUNCH_TIMEOUT_MS = 60_000;

/** Wraps the controls of the simulated phone in `page`. */
export function createPhone(page: Page, server: TestServer) {
  function updateSettings(changes: Partial<PhoneSettings>) {
    return page.evaluate((changes) => phoneControls!.updateSettings(changes), changes);
  }

  function getSnapshot() {
    return page.evaluate(() => phoneControls!.getSnapshot());
  }

  async function getMapPoint(coordinate: Coordinate) {
    const pointHandle = await page.waitForFunction(
      (target) => (phoneControls!.areMapsIdle() ? phoneControls!.projectCoordinate(target) : null),
      coordinate,
    );
    return (await pointHandle.jsonValue())!;
  }

  return {
    page,
    ...createRequestFaults(page, server.url),
    getSnapshot,
    updateSettings,

    /** Kills the app if it is running, and starts it at `path`. Stored data survives. */
    async launchApp(path = '/') {
      await page.evaluate(() => globalThis.phoneControls?.flushStorage());
      await page.goto(server.previewUrl + path);
      await page.waitForFunction(() => globalThis.phoneControls !== undefined, null, { timeout: LAUNCH_TIMEOUT_MS });
    },

    setOnline: (isOnline: boolean) => updateSettings({ isOnline }),
    setLocked: (isLocked: boolean) => updateSettings({ isLocked }),
    setPermission: (...change: PermissionChange) =>
      page.evaluate((change) => phoneControls!.setPermission(...change), change),
    setPromptResponse: (...change: PermissionChange) =>
      page.evaluate((change) => phoneControls!.setPromptResponse(...change), change),

    setPosition: (position: Coordinate) => page.evaluate((position) => phoneControls!.setPosition(position), position),
    moveAlongRoute: (route: Coordinate[], movement: Movement = 'run') =>
      page.evaluate(({ route, movement }) => phoneControls!.moveAlongRoute(route, movement), { route, movement }),
    standStill: (durationMs: number) =>
      page.evaluate((durationMs) => phoneControls!.standStill(durationMs), durationMs),
    advanceTime: (durationMs: number) =>
      page.evaluate((durationMs) => phoneControls!.advanceTime(durationMs), durationMs),

    /** The pushes that the server has sent to this phone, oldest first. */
    async listPushes() {
      const { deviceToken } = await getSnapshot();
      return server.pushSender.sentPushes
        .filter(({ target }) => target.token === deviceToken)
        .map(({ message }) => message);
    },
    tapNotification: (routingData: unknown) =>
      page.evaluate((routingData) => phoneControls!.tapNotification(routingData), routingData),

    /** Waits for the current screen's map, and returns its region and overlays. */
    async getMap() {
      const snapshotHandle = await page.waitForFunction(() => phoneControls!.getMapSnapshot());
      return (await snapshotHandle.jsonValue())!;
    },
    async pressMap(coordinate: Coordinate) {
      const { x, y } = await getMapPoint(coordinate);
      await page.mouse.click(x, y);
    },
    async longPressMap(coordinate: Coordinate) {
      const { x, y } = await getMapPoint(coordinate);
      await page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });
    },

    /** Presses `button`, which opens the camera, the photo library or the document picker, and selects `files`. */
    async pickFiles(button: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(files);
    },
    /** Waits for the share sheet, and returns the file that it offers. */
    async saveSharedFile() {
      const saveButton = page
        .getByRole('dialog', { name: 'Share sheet' })
        .getByRole('button', { name: 'Save to Files' });
      const [download] = await Promise.all([page.waitForEvent('download'), saveButton.click()]);
      return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}
