// The server keeps a browser's refresh token in an HttpOnly cookie, which scripts cannot read.
const nothing = async () => undefined;

export const tokenStore = {
    headers: { 'X-Token-Store': 'cookie' },
    read: nothing,
    write: nothing,
    clear: nothing,
};
