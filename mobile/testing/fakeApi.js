import axios, { AxiosError } from 'axios';

export const FAKE_USER = {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'Test person',
    language: 'en',
    locationMode: 'gps',
    lat: -1.286,
    lng: 36.817,
    cityName: 'Nairobi',
    countryCode: 'KE',
    localCurrency: 'KES',
    mutedNotifications: [],
    profile: { titles: [], categories: [], expertMode: false },
};

const session = () => ({ accessToken: 'access', refreshToken: 'refresh', user: FAKE_USER });

/**
 * An in-memory stand-in for the server, which signs anyone in as FAKE_USER. `routes` maps
 * "GET /path" to a function of the request. A route refuses by throwing; a missing one is offline.
 */
export function installFakeApi(routes = {}) {
    const handlers = {
        'POST /auth/login': session,
        'POST /auth/refresh': session,
        'POST /auth/logout': () => '',
        ...routes,
    };
    axios.defaults.adapter = async (request) => {
        const handler = handlers[`${request.method.toUpperCase()} ${request.url}`];
        if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
        try {
            return { status: 200, data: await handler(request), config: request };
        } catch (data) {
            throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, request, null, {
                status: 400,
                data,
            });
        }
    };
}
