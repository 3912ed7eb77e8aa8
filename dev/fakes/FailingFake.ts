/** The base of every fake that can fail on demand. */
export abstract class FailingFake {
  /** While true, the service's asynchronous methods reject. */
  shouldFail = false;

  /** Runs `operation` at once and settles with its outcome, unless `shouldFail` is set. */
  protected runOperation<Result>(
    methodName: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    return new Promise(resolve => {
      if (this.shouldFail) {
        throw new Error(`${methodName} failed: shouldFail is true`);
      }
      resolve(operation());
    });
  }
}
