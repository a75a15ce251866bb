import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { toRefusal, type Refusal } from '@/domain/server/refusal';

export interface Action<Input = void> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run(input: Input): void;
  pending: boolean;
  succeeded: boolean;
  refusal: Refusal | null;
  reset(): void;
}

type Work<Input> = (input: Input) => Promise<unknown>;

interface ActionOptions {
  onRefused?(refusal: Refusal): void;
}

/** An action that is over before a spinner could show, so its screen is not drawn again for it. */
export function useInstantAction<Input = void>(
  work: Work<Input>,
  { onRefused }: ActionOptions = {},
) {
  const running = useRef(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function attempt(input: Input) {
    running.current = true;
    setRefusal(null);
    try {
      await work(input);
    } catch (error) {
      setRefusal(toRefusal(error));
      onRefused?.(toRefusal(error));
    } finally {
      running.current = false;
    }
  }

  return {
    run(input: Input) {
      if (!running.current) void attempt(input);
    },
    refusal,
    reset: () => setRefusal(null),
  };
}

/** Something a person sets off that can take time or be refused. */
export function useAction<Input = void>(work: Work<Input>, options?: ActionOptions): Action<Input> {
  const mutation = useMutation({
    mutationFn: (input: Input) => work(input),
    networkMode: 'always',
  });
  const action = useInstantAction((input: Input) => mutation.mutateAsync(input), options);
  return {
    ...action,
    pending: mutation.isPending,
    succeeded: mutation.isSuccess,
    reset() {
      mutation.reset();
      action.reset();
    },
  };
}
