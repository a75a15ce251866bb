import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { toRefusal, type Refusal } from '@/domain/server/refusal';

export interface Action<Input = void> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run(input: Input): void;
  pending: boolean;
  succeeded: boolean;
  refusal: Refusal | null;
  reset(): void;
}

/** Something a person sets off that can take time or be refused. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  { onRefused }: { onRefused?(refusal: Refusal): void } = {},
): Action<Input> {
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => work(input),
    networkMode: 'always',
    onError: (error) => onRefused?.(toRefusal(error)),
    onSettled: () => void (running.current = false),
  });

  return {
    run(input) {
      if (running.current) return;
      running.current = true;
      mutation.mutate(input);
    },
    pending: mutation.isPending,
    succeeded: mutation.isSuccess,
    refusal: mutation.error ? toRefusal(mutation.error) : null,
    reset: mutation.reset,
  };
}
