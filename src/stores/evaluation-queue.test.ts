import { autorun } from 'mobx';
import { range } from 'remeda';

import { createManualScheduler } from '@test/support/manual-scheduler';

import { EvaluationQueue } from './evaluation-queue';

describe('EvaluationQueue', () => {
  let scheduler;
  let queue;
  let doubleCount;

  function observeResult(count) {
    return autorun(() => queue.getResult(doubleCount, { count }));
  }

  function evaluateOnce(count) {
    const stopObserving = observeResult(count);
    scheduler.runAllTasks();
    stopObserving();
  }

  function listEvaluatedCounts() {
    return doubleCount.mock.calls.map(([{ count }]) => count);
  }

  beforeEach(() => {
    jest.useFakeTimers();
    scheduler = createManualScheduler();
    queue = new EvaluationQueue(scheduler.scheduleTask);
    doubleCount = jest.fn(({ count }) => 2 * count);
  });

  it('gives an observer undefined and then the result', () => {
    const observedResults = [];
    autorun(() => observedResults.push(queue.getResult(doubleCount, { count: 3 })));

    scheduler.runAllTasks();

    expect(observedResults).toEqual([undefined, 6]);
  });

  it('runs one evaluation in each task, the oldest first', () => {
    observeResult(1);
    observeResult(2);

    scheduler.runNextTask();

    expect(listEvaluatedCounts()).toEqual([1]);
  });

  it('runs a priority evaluation before older ones', () => {
    observeResult(1);
    autorun(() => queue.getPriorityResult(doubleCount, { count: 2 }));

    scheduler.runAllTasks();

    expect(listEvaluatedCounts()).toEqual([2, 1]);
  });

  it('skips an evaluation that is no longer observed', () => {
    const stopObserving = observeResult(1);
    observeResult(2);

    stopObserving();
    scheduler.runAllTasks();

    expect(listEvaluatedCounts()).toEqual([2]);
  });

  it('evaluates equal arguments once', () => {
    evaluateOnce(1);
    evaluateOnce(1);

    expect(listEvaluatedCounts()).toEqual([1]);
  });

  it('evicts the least recently used of 201 results', () => {
    range(0, 201).forEach(evaluateOnce);

    expect([1, 0].map((count) => queue.getResult(doubleCount, { count }))).toEqual([2, undefined]);
  });

  it('never evicts an observed result', () => {
    observeResult(0);

    range(1, 201).forEach(evaluateOnce);

    expect(queue.getResult(doubleCount, { count: 0 })).toBe(0);
  });

  it('passes an exception to the observer', () => {
    const error = new RangeError('count is out of range');
    doubleCount.mockImplementation(() => {
      throw error;
    });
    const onError = jest.fn();
    autorun(() => queue.getResult(doubleCount, { count: 1 }), { onError });

    scheduler.runAllTasks();

    expect(onError).toHaveBeenCalledWith(error, expect.anything());
  });

  it.each([
    [99, []],
    [100, [1]],
  ])('%i ms into a pause of 100 ms has evaluated %j', (elapsedMs, expectedCounts) => {
    observeResult(1);
    queue.pauseEvaluations(100);
    scheduler.runAllTasks();

    jest.advanceTimersByTime(elapsedMs);
    scheduler.runAllTasks();

    expect(listEvaluatedCounts()).toEqual(expectedCounts);
  });
});
