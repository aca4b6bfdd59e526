// Sentry starts an interval as it loads, which would keep Jest running.
jest.useFakeTimers({ advanceTimers: true });
afterAll(() => jest.useRealTimers());
const Sentry = require('@sentry/react-native');
const { startSentry } = require('./sentry');

const SECRETS = ['meet me at eight', '-1.28612', 'secret-token', 'amina@example.com'];

test('a report names the user id and the code, and nothing that the person said or did', async () => {
    const envelopes = [];
    const sentry = startSentry({
        dsn: 'https://key@sentry.invalid/1',
        transport: () => ({
            send: async (envelope) => ({ statusCode: envelopes.push(envelope) && 200 }),
            flush: async () => true,
        }),
    });
    const leak = SECRETS.join(' ');
    sentry.identify('user-1');
    Sentry.getIsolationScope().setUser({ id: 'user-1', email: SECRETS[3] });
    Sentry.addBreadcrumb({ message: leak, data: { url: `/api/experts?lat=${SECRETS[1]}` } });
    Sentry.setExtra('draft', leak);
    Sentry.setContext('request', { authorization: leak });
    const error = new TypeError(leak, { cause: new Error(leak) });
    error.stack = `TypeError: ${leak}\n    at sendMessage (https://app.invalid/app.js?at=${SECRETS[1]}:10:5)`;

    sentry.report(error);
    await Sentry.flush();

    expect(envelopes).toHaveLength(1);
    const [, [[, event]]] = envelopes[0];
    expect(event.user).toEqual({ id: 'user-1' });
    expect(event.exception.values).toMatchObject([
        { type: 'TypeError', stacktrace: { frames: [{ function: 'sendMessage', lineno: 10 }] } },
    ]);
    expect(SECRETS.filter((secret) => JSON.stringify(envelopes).includes(secret))).toEqual([]);
    await Sentry.close();
});
