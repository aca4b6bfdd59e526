import { create } from 'zustand';
import { describeError } from '../utils/describeError';

export const useFeedback = create(() => ({ toast: null, question: null }));

/** `options`: `tone` ("good", "bad" or "info"), `title` and `onPress`. */
export const showToast = (message, options) =>
    useFeedback.setState({ toast: { message, tone: 'good', ...options } });
export const showError = (error) => showToast(describeError(error), { tone: 'bad' });
export const hideToast = () => useFeedback.setState({ toast: null });

/** Asks `{ title, message, confirmLabel, icon, isDestructive }`, and resolves to the answer. */
export function confirm(question) {
    useFeedback.getState().question?.answer(false);
    return new Promise((resolve) => {
        function answer(isConfirmed) {
            useFeedback.setState({ question: null });
            resolve(isConfirmed);
        }
        useFeedback.setState({ question: { ...question, answer } });
    });
}
