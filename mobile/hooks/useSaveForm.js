import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form checked by the server's own schema. `save(values, { idempotencyKey })` sends it; a failure
 * keeps what was typed, and sending the same values again reuses the key.
 */
export function useSaveForm({ schema, defaultValues, save, onSaved }) {
    const { control, formState, handleSubmit, setError, clearErrors, setValue, getValues, reset } =
        useForm({
            resolver: zodResolver(schema),
            defaultValues,
        });
    const [error, setFailure] = useState(null);
    const attempt = useRef({});

    async function send(values) {
        if (attempt.current.isRunning) return;
        const sent = JSON.stringify(values);
        const key = attempt.current.sent === sent ? attempt.current.key : randomUUID();
        attempt.current = { sent, key, isRunning: true };
        setFailure(null);
        try {
            const result = await save(values, { idempotencyKey: key });
            attempt.current = { isSaved: true };
            await onSaved?.(result);
        } catch (failure) {
            attempt.current = { sent, key };
            Object.entries(failure.fields ?? {}).forEach(([name, message]) =>
                setError(name, { message }),
            );
            setFailure(failure);
        }
    }

    return {
        control,
        setValue,
        getValues,
        reset,
        error,
        clearProblems() {
            clearErrors();
            setFailure(null);
        },
        isDirty: formState.isDirty,
        isSaving: formState.isSubmitting,
        wasSaved: () => attempt.current.isSaved === true,
        submit: () => handleSubmit(send, () => setFailure({ code: 'INVALID_INPUT' }))(),
    };
}
