/** A `TaskScheduler` whose tasks run only when the test asks. */
export function createManualScheduler() {
  const tasks = [];
  return {
    scheduleTask: (task) => tasks.push(task),
    runNextTask: () => tasks.shift()(),
    runAllTasks() {
      while (tasks.length > 0) tasks.shift()();
    },
  };
}
