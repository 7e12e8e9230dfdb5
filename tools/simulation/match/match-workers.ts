import { on } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';

import { times } from 'remeda';

import { playWall, type WallResult } from './play-wall';

type MatchOptions = { seed: number; roundCount: number; workerCount: number };
type WorkerOptions = MatchOptions & { workerIndex: number };

/** The body of a worker thread: plays every `workerCount`-th wall and posts each result. */
export function runMatchWorker(): void {
  const { seed, roundCount, workerCount, workerIndex } = workerData as WorkerOptions;
  for (let wallIndex = workerIndex; wallIndex < roundCount; wallIndex += workerCount) {
    parentPort?.postMessage(playWall({ seed, wallIndex }));
  }
}

/**
 * Yields the results in wall order, so that their sums do not depend on `workerCount`. The script at
 * `workerPath` must call `runMatchWorker`. An error in a worker is thrown here.
 */
export async function* playWallsInWorkers(
  workerPath: string,
  options: MatchOptions,
): AsyncGenerator<WallResult> {
  const workers = times(
    options.workerCount,
    (workerIndex) =>
      new Worker(workerPath, { workerData: { ...options, workerIndex } satisfies WorkerOptions }),
  );
  const messageQueues = workers.map((worker) => on(worker, 'message'));
  try {
    for (let wallIndex = 0; wallIndex < options.roundCount; wallIndex += 1) {
      const message = await messageQueues[wallIndex % options.workerCount]?.next();
      yield (message?.value as [WallResult])[0];
    }
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
