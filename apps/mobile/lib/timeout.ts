import { RequestError } from "../domain/requestError";

/** Rejects with the code "timeout" after `timeoutMs`. It does not cancel `task`. */
export function waitWithTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestError("timeout")), timeoutMs);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
