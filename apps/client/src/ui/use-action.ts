import { useMutation } from '@tanstack/react-query';
import { codeOf } from '@/core/api/api-error';
import { toast } from './overlay-store';

/** A write that a button starts. A refusal is shown as a toast; one that got no answer offers another try. */
export function useAction<Input = void>(
  write: (input: Input) => Promise<unknown>,
): { run(input: Input): void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: write,
    onError: (error, input) =>
      toast({
        text: error.message,
        action: codeOf(error) === 'no_reply' ? { label: 'Retry', onPress: () => run(input) } : undefined,
      }),
  });
  function run(input: Input): void {
    mutate(input);
  }
  return { run, busy: isPending };
}
