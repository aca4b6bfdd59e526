// What matters for data and files. The web app's other headers would outweigh most map answers.
const HEADERS = {
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'cross-origin-resource-policy': 'same-origin',
    'strict-transport-security': 'max-age=31536000; includeSubDomains',
    'x-content-type-options': 'nosniff',
};

/** Keeps a browser from running, framing or lending to another site anything that the API sends. */
export function addApiHeaders(api) {
    api.addHook('onRequest', (_request, reply, done) => {
        reply.headers(HEADERS);
        done();
    });
}
