/** Runs tasks in the order of submission. Consecutive reads run together, and a write runs alone. */
export class ReadWriteQueue {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private allTasks: Promise<unknown> = Promise.resolve();

  runRead<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(task);
    this.allTasks = Promise.allSettled([this.allTasks, result]).then(() => undefined);
    return result;
  }

  runWrite<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.allTasks.then(task);
    this.lastWrite = result.catch(() => undefined);
    this.allTasks = this.lastWrite;
    return result;
  }
}
