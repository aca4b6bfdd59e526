import { useMutation } from '@tanstack/react-query';
import { showError } from '../stores/feedback';

/** A write that one tap starts: `[run, isRunning, input]`. A failure is shown as a toast. */
export function useAction(write, onSuccess) {
    const { mutate, isPending, variables } = useMutation({
        mutationFn: (input) => write(input),
        onSuccess,
        onError: showError,
    });
    return [mutate, isPending, variables];
}
