import { useState } from "react";

type RetryableTask<Input> = {
  runTask: (input: Input) => Promise<void>;
  /** Runs the task again with the input that failed. */
  retryTask: () => void;
  isRunning: boolean;
  error: unknown;
};

export function useRetryableTask<Input>(
  task: (input: Input) => Promise<void>,
): RetryableTask<Input> {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<{ input: Input; error: unknown } | null>(null);

  async function runTask(input: Input): Promise<void> {
    setFailure(null);
    setIsRunning(true);
    await task(input).catch((error: unknown) => setFailure({ input, error }));
    setIsRunning(false);
  }

  function retryTask(): void {
    if (failure) void runTask(failure.input);
  }

  return { runTask, retryTask, isRunning, error: failure?.error };
}
