import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { AppContext } from '../../commands/AppContext';
import { recordUnexpectedError } from '../../commands/recordUnexpectedError';
import { getUserMessage } from '../../commands/UserFacingError';
import { useAppContext } from './useAppContext';
import { useSnackbar } from './useSnackbar';

interface CommandCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the default, which shows the error in a snackbar. */
  onError?: (error: unknown) => void;
}

interface CommandOptions {
  /** The haptic confirms a write. Pass false for a command that can succeed without one. */
  playsHaptic?: boolean;
}

export interface Command<Input, Result> {
  /** Ignored while an earlier call is running, so a double tap has the effect of one tap. */
  run: (input: Input, callbacks?: CommandCallbacks<Result>) => void;
  isPending: boolean;
}

export function useCommand<Input = void, Result = void>(
  command: (context: AppContext, input: Input) => Promise<Result>,
  { playsHaptic = true }: CommandOptions = {},
): Command<Input, Result> {
  const context = useAppContext();
  const showSnackbar = useSnackbar();
  const isRunningRef = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => command(context, input),
    onSuccess: () => {
      if (playsHaptic) {
        context.device.playConfirmationHaptic();
      }
    },
    onError: (error) => recordUnexpectedError(context, error),
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function showError(error: unknown): void {
    showSnackbar(getUserMessage(error));
  }

  function run(
    input: Input,
    { onSuccess, onError = showError }: CommandCallbacks<Result> = {},
  ): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      // Unlike the callbacks of `mutate`, these run even if the write unmounts the component.
      mutateAsync(input).then(onSuccess, onError);
    }
  }

  return { run, isPending };
}
