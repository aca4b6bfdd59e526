import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { logIn } from '../api/auth';
import '../stores/session';
import { installFakeApi } from './fakeApi';

/** Renders a signed-in part of the app against the fake API. */
export async function renderSignedIn(element, routes) {
    installFakeApi(routes);
    await logIn({});
    const forEver = { retry: false, gcTime: Infinity };
    const client = new QueryClient({ defaultOptions: { queries: forEver, mutations: forEver } });
    const wrapper = ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
    );
    return render(element, { wrapper });
}
