type KeyedQueue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one after another, and those of different keys concurrently. */
export function createKeyedQueue(): KeyedQueue {
  const lastRunByKey = new Map<string, Promise<unknown>>();
  return async (key, task) => {
    const run = (lastRunByKey.get(key) ?? Promise.resolve()).then(task, task);
    lastRunByKey.set(key, run);
    try {
      return await run;
    } finally {
      if (lastRunByKey.get(key) === run) lastRunByKey.delete(key);
    }
  };
}
