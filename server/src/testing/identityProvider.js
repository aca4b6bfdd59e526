import { OAuth2Server } from 'oauth2-mock-server';

/**
 * An OpenID Connect provider on this machine, which signs in whoever asks. `claims` are laid over
 * those of each token. `settingsAs(key)` names it to a server.
 */
export async function startIdentityProvider() {
    const server = new OAuth2Server();
    await server.issuer.keys.generate('RS256');
    await server.start(0, '127.0.0.1');
    server.issuer.url = `http://127.0.0.1:${server.address().port}`;
    const provider = {
        claims: {},
        service: server.service,
        settingsAs: (key) => ({
            [`OIDC_${key}_ISSUER`]: server.issuer.url,
            [`OIDC_${key}_CLIENT_ID`]: 'expert-market',
            [`OIDC_${key}_CLIENT_SECRET`]: 'not-a-secret',
        }),
        stop: () => server.stop(),
    };
    server.service.on('beforeTokenSigning', ({ payload }) =>
        Object.assign(payload, provider.claims),
    );
    return provider;
}
