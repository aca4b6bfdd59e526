/** Lets features react to one another inside the transaction that caused the event. */
export function createEvents() {
    const listeners = new Map();
    return {
        on: (name, listener) => listeners.set(name, [...(listeners.get(name) ?? []), listener]),
        async emit(name, trx, payload) {
            for (const listener of listeners.get(name) ?? []) await listener(trx, payload);
        },
    };
}
