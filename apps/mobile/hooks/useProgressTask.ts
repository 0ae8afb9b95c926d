import { useEffect, useRef, useState } from "react";
import type { ProgressListener } from "../domain/backup/backup";
import { useShowToast } from "./useOverlays";

const FRAME_DURATION_MS = 16;

class TaskCancelledError extends Error {}

interface ProgressTask {
  /** The running task's last reported fraction, from 0 to 1. */
  progress: number | null;
  /** Resolves to null after a cancellation, which takes effect at the next progress report. */
  runTask: <Result>(
    task: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Lets pending state reach the screen before synchronous work blocks the thread. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, FRAME_DURATION_MS));
}

/** Renders the progress of a long task. Unmounting cancels the task. */
export function useProgressTask(cancellationMessage: string): ProgressTask {
  const showToast = useShowToast();
  const [progress, setProgress] = useState<number | null>(null);
  const isCancelledRef = useRef(false);

  function cancelTask(): void {
    isCancelledRef.current = true;
  }

  useEffect(() => cancelTask, []);

  async function showProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    await waitForRender();
    if (isCancelledRef.current) throw new TaskCancelledError();
  }

  return {
    progress,
    cancelTask,
    async runTask(task) {
      isCancelledRef.current = false;
      try {
        return await task(showProgress);
      } catch (error) {
        if (!(error instanceof TaskCancelledError)) throw error;
        showToast(cancellationMessage);
        return null;
      } finally {
        setProgress(null);
      }
    },
  };
}
