import { RequestError } from "../domain/requestError";

const FRAME_DURATION_MS = 16;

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

/** Lets pending state reach the screen before synchronous work blocks the thread. */
export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS));
}
