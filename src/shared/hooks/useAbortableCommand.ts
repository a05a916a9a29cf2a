import { useState } from 'react';
import type { AppContext } from '../../commands/AppContext';
import type { ArchiveOptions } from '../../services/Archiver';
import { type Command, useCommand } from './useCommand';

interface AbortableCommand<Result> extends Command<void, Result> {
  /** The props for a `ProgressDialog`. Null before the first progress report and after an abort. */
  progress: { fraction: number; onCancel: () => void } | null;
}

/** `useCommand` for a long operation that reports its progress and accepts an abort signal. */
export function useAbortableCommand<Result>(
  command: (context: AppContext, options: ArchiveOptions) => Promise<Result>,
): AbortableCommand<Result> {
  const [controller, setController] = useState<AbortController | null>(null);
  // Whole percentages limit the number of renders, whatever the number of files.
  const [percentage, setPercentage] = useState<number | null>(null);
  const { run, isPending } = useCommand(startCommand, { playsHaptic: false });

  function startCommand(context: AppContext): Promise<Result> {
    const newController = new AbortController();
    setController(newController);
    setPercentage(null);
    return command(context, {
      signal: newController.signal,
      onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
    }).finally(() => setController(null));
  }

  function abortCommand(): void {
    controller?.abort();
    setController(null);
  }

  return {
    run,
    isPending,
    progress:
      controller && percentage !== null
        ? { fraction: percentage / 100, onCancel: abortCommand }
        : null,
  };
}
