import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showError } from '@/services/toast';

/** A one-tap change outside any form or dialog, whose failure is told in a toast. */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation<unknown, Error, Input>({ mutationFn: action, onError: showError, gcTime: 0 });
}
