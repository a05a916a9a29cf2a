import { useState } from 'react';
import type { AppContext } from '../../commands/AppContext';
import type { ArchiveOptions } from '../../services/Archiver';
import { type Command, useCommand } from './useCommand';

interface AbortableCommand<Result> extends Command<void, Result> {
  /** The props for a `ProgressDialog`. Null while idle, and from the moment of an abort. */
  progress: { fraction: number; onCancel: () => void } | null;
}

/** `useCommand` for a long operation that reports its progress and accepts an abort signal. */
export function useAbortableCommand<Result>(
  command: (context: AppContext, options: ArchiveOptions) => Promise<Result>,
): AbortableCommand<Result> {
  const [controller, setController] = useState<AbortController | null>(null);
  // Whole percentages limit the number of renders, whatever the number of files.
  const [percentage, setPercentage] = useState(0);

  const { run, isPending } = useCommand((context) => {
    const newController = new AbortController();
    setController(newController);
    setPercentage(0);
    return command(context, {
      signal: newController.signal,
      onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
    }).finally(() => setController(null));
  });

  function abortCommand(): void {
    controller?.abort();
    setController(null);
  }

  return {
    run,
    isPending,
    progress: controller && { fraction: percentage / 100, onCancel: abortCommand },
  };
}
