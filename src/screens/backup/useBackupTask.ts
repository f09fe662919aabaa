import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { BackupError, type BackupJob } from '../../backup/backupJob';
import { useServices } from '../../providers/ServicesProvider';

export interface TaskStatus {
  /** From 0 to 1. Null unless the task is running. */
  progress: number | null;
  error: unknown;
  cancelTask: () => void;
}

export interface BackupTask<Result, Input = void> extends TaskStatus {
  startTask: (input: Input) => void;
  resetTask: () => void;
  result: Result | undefined;
}

/** Runs `runTask` with progress and cancellation. Unmounting cancels it. */
export function useBackupTask<Result, Input = void>(
  runTask: (job: BackupJob, input: Input) => Promise<Result>,
): BackupTask<Result, Input> {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController>(null);

  useEffect(() => () => controller.current?.abort(), []);

  const { mutate, reset, isPending, data, error } = useMutation({
    async mutationFn(input: Input): Promise<{ result?: Result; refusal?: BackupError }> {
      controller.current = new AbortController();
      const { signal } = controller.current;
      setProgress(0);
      try {
        return { result: await runTask({ services, signal, onProgress: setProgress }, input) };
      } catch (cause) {
        // Neither a cancel nor a refused file is a fault for the crash reporter.
        if (signal.aborted) return {};
        if (cause instanceof BackupError) return { refusal: cause };
        throw cause;
      }
    },
  });

  return {
    startTask(input) {
      if (!isPending) mutate(input);
    },
    cancelTask: () => controller.current?.abort(),
    resetTask: reset,
    progress: isPending ? progress : null,
    result: data?.result,
    error: data?.refusal ?? error,
  };
}
