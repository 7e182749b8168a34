type KeyedQueue = (key: string, task: () => Promise<void>) => Promise<void>;

/** Runs the tasks of one key one after another, and those of different keys concurrently. */
export function createKeyedQueue(): KeyedQueue {
  const lastRunByKey = new Map<string, Promise<void>>();
  return async (key, task) => {
    const run = (lastRunByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastRunByKey.set(key, run);
    try {
      await run;
    } finally {
      if (lastRunByKey.get(key) === run) lastRunByKey.delete(key);
    }
  };
}
