const BUILD_DSN = 'https://build@sentry.invalid/1';
const SERVER_DSN = 'https://server@sentry.invalid/2';

function launchWith(sentryDsn) {
    const sentry = { identify: jest.fn(), report: jest.fn() };
    const startSentry = jest.fn(() => sentry);
    jest.resetModules();
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { sentryDsn } } }));
    jest.doMock('./sentry', () => ({ startSentry }));
    return { ...require('.'), ...sentry, startSentry };
}

test('a DSN in the build reports from launch, and the server cannot replace it', async () => {
    const app = launchWith(BUILD_DSN);
    await app.reportCrash('early');
    app.watchForCrashes(SERVER_DSN, 'user-1');
    await app.reportCrash('late');
    expect(app.startSentry.mock.calls).toEqual([[{ dsn: BUILD_DSN }]]);
    expect(app.report.mock.calls).toEqual([['early'], ['late']]);
    expect(app.identify).toHaveBeenLastCalledWith('user-1');
});

test('without one, nothing starts until the server names a DSN', async () => {
    const app = launchWith(undefined);
    app.watchForCrashes(null, 'user-1');
    await app.reportCrash('unreported');
    expect(app.startSentry).not.toHaveBeenCalled();
    app.watchForCrashes(SERVER_DSN, 'user-1');
    await app.reportCrash('reported');
    expect(app.startSentry.mock.calls).toEqual([[{ dsn: SERVER_DSN }]]);
    expect(app.report.mock.calls).toEqual([['reported']]);
});
