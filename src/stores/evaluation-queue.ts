import { createAtom, type IAtom, runInAction } from 'mobx';

export type TaskScheduler = (task: () => void) => void;

/** Runs `task` after the next frame, so that the change which requested it is on screen first. */
export function scheduleAfterFrame(task: () => void): void {
  requestAnimationFrame(() => setTimeout(task, 0));
}

/** For each evaluated function. */
const MAX_CACHED_RESULT_COUNT = 200;

type Evaluation = {
  evaluate: () => unknown;
  atom: IAtom;
  isObserved: boolean;
  hasPriority: boolean;
  /** `null` while pending. */
  outcome: { result: unknown } | { error: unknown } | null;
};

/**
 * Runs costly pure functions outside rendering, one per frame, and caches their results by argument value.
 * An evaluation runs only while a MobX observer reads it, so superseded and hidden ones cost nothing.
 */
export class EvaluationQueue {
  private readonly cachesByFunction = new WeakMap<object, Map<string, Evaluation>>();
  private readonly pendingEvaluations = new Set<Evaluation>();
  private isTaskScheduled = false;
  private pauseTimeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly scheduleTask: TaskScheduler) {}

  /**
   * The result of `evaluate(...args)`, or `undefined` while it is pending. Rethrows an error of `evaluate`.
   * `evaluate` must be a module-level function, and `args` must be JSON values.
   */
  getResult<Args extends unknown[], Result>(
    evaluate: (...args: Args) => Result,
    ...args: Args
  ): Result | undefined {
    return readOutcome(this.getEvaluation(evaluate, args)) as Result | undefined;
  }

  /** Like `getResult`, but runs before the evaluations requested through it. */
  getPriorityResult<Args extends unknown[], Result>(
    evaluate: (...args: Args) => Result,
    ...args: Args
  ): Result | undefined {
    const evaluation = this.getEvaluation(evaluate, args);
    evaluation.hasPriority = true;
    return readOutcome(evaluation) as Result | undefined;
  }

  /** Starts no evaluation for `durationMs`, for example while a list scrolls. */
  pauseEvaluations(durationMs: number): void {
    clearTimeout(this.pauseTimeoutId);
    this.pauseTimeoutId = setTimeout(() => {
      this.pauseTimeoutId = undefined;
      this.scheduleNextEvaluation();
    }, durationMs);
  }

  private getEvaluation<Args extends unknown[]>(
    evaluate: (...args: Args) => unknown,
    args: Args,
  ): Evaluation {
    const cache = this.cachesByFunction.get(evaluate) ?? new Map<string, Evaluation>();
    this.cachesByFunction.set(evaluate, cache);

    const key = JSON.stringify(args);
    const evaluation = cache.get(key) ?? this.createEvaluation(() => evaluate(...args));
    // A Map iterates in insertion order, so reinserting keeps the least recently used entry first.
    cache.delete(key);
    evictUnobservedEntries(cache);
    cache.set(key, evaluation);
    return evaluation;
  }

  private createEvaluation(evaluate: () => unknown): Evaluation {
    const atom = createAtom(
      'Evaluation',
      () => this.setIsObserved(evaluation, true),
      () => this.setIsObserved(evaluation, false),
    );
    const evaluation: Evaluation = { evaluate, atom, isObserved: false, hasPriority: false, outcome: null };
    return evaluation;
  }

  private setIsObserved(evaluation: Evaluation, isObserved: boolean): void {
    evaluation.isObserved = isObserved;
    if (isObserved && evaluation.outcome === null) this.pendingEvaluations.add(evaluation);
    else this.pendingEvaluations.delete(evaluation);
    this.scheduleNextEvaluation();
  }

  private scheduleNextEvaluation(): void {
    if (this.isTaskScheduled || this.pendingEvaluations.size === 0) return;
    this.isTaskScheduled = true;
    this.scheduleTask(() => {
      this.isTaskScheduled = false;
      if (this.pauseTimeoutId !== undefined) return;
      this.runNextEvaluation();
      this.scheduleNextEvaluation();
    });
  }

  private runNextEvaluation(): void {
    const pendingEvaluations = [...this.pendingEvaluations];
    const evaluation = pendingEvaluations.find(({ hasPriority }) => hasPriority) ?? pendingEvaluations[0];
    if (evaluation === undefined) return;

    this.pendingEvaluations.delete(evaluation);
    try {
      evaluation.outcome = { result: evaluation.evaluate() };
    } catch (error) {
      // An exception in a timer would end the app; rethrown during rendering, it reaches the error boundary.
      evaluation.outcome = { error };
    }
    runInAction(() => evaluation.atom.reportChanged());
  }
}

function readOutcome({ atom, outcome }: Evaluation): unknown {
  atom.reportObserved();
  if (outcome !== null && 'error' in outcome) throw outcome.error;
  return outcome?.result;
}

function evictUnobservedEntries(cache: Map<string, Evaluation>): void {
  for (const [key, { isObserved }] of cache) {
    if (cache.size < MAX_CACHED_RESULT_COUNT) return;
    if (!isObserved) cache.delete(key);
  }
}
