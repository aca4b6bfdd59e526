import { amountAsTyped, parseAmount } from '@expert-market/domain/amounts';
import { useState } from 'react';
import { useLanguage } from '../../hooks/useFormat';
import { Input } from './Input';

/** Money as people type it. `onChange` gets a number, null when blank, or NaN when unreadable. */
export function AmountInput({ value = null, onChange, problem, onBlur, ...props }) {
    const language = useLanguage();
    const [draft, setDraft] = useState(null);
    // A value set from outside, by a slider or a reset, replaces what was typed.
    const typed = draft && Object.is(draft.value, value) ? draft : { text: amountAsTyped(value) };

    function handleTyping(text) {
        const parsed = parseAmount(text, language);
        const next = parsed.problem ? NaN : parsed.value;
        setDraft({ text, value: next, problem: parsed.problem });
        onChange(next);
    }

    function handleBlur(event) {
        setDraft(draft && { ...draft, isFinished: true });
        onBlur?.(event);
    }

    // Half of "1,500" is unreadable too, so its problem waits until the typing is over.
    const shownProblem = problem || typed.isFinished ? (typed.problem ?? problem) : undefined;
    return (
        <Input
            inputMode="decimal"
            value={typed.text}
            onChangeText={handleTyping}
            onBlur={handleBlur}
            problem={shownProblem}
            {...props}
        />
    );
}
