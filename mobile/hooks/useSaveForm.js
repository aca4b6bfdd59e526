import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form checked by the server's own schema. `save(values, { idempotencyKey })` sends it; a failure
 * keeps what was typed, and sending the same values again reuses the key. A field with files
 * reports to `setUploading`: the form waits for them, and counts them as unsaved work.
 */
export function useSaveForm({ schema, defaultValues, save, onSaved }) {
    const {
        control,
        formState,
        handleSubmit,
        setError,
        clearErrors,
        setValue,
        getValues,
        setFocus,
        reset,
        subscribe,
    } = useForm({
        resolver: zodResolver(schema),
        defaultValues,
    });
    const [error, setFailure] = useState(null);
    const [isUploading, setUploading] = useState(false);
    const attempt = useRef({});

    // Why the last try failed may be untrue after an edit.
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ type }) => type === 'change' && setFailure(null),
            }),
        [subscribe],
    );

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
        setFocus,
        reset,
        error,
        isUploading,
        setUploading,
        clearProblems() {
            clearErrors();
            setFailure(null);
        },
        isDirty: formState.isDirty || isUploading,
        isSaving: formState.isSubmitting,
        wasSaved: () => attempt.current.isSaved === true,
        submit: () => handleSubmit(send, () => setFailure({ code: 'INVALID_INPUT' }))(),
    };
}
