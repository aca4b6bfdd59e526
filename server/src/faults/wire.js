// Sends input with none of the tidying that an ordinary client does.
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { Raw } from './badValues.js';

/** No answer in this time is a hang. Far above any real wait, for the sake of a loaded machine. */
export const PATIENCE_MS = 90_000;

const BOUNDARY = 'edge-of-the-part';
export const FORM_TYPE = `multipart/form-data; boundary=${BOUNDARY}`;

export function toJson(value) {
    if (value instanceof Raw) return value.text;
    if (Array.isArray(value)) return `[${value.map((item) => toJson(item) ?? 'null')}]`;
    if (value?.constructor !== Object) return JSON.stringify(value);
    const entries = Object.entries(value).filter(([, part]) => part !== undefined);
    return `{${entries.map(([key, part]) => `${JSON.stringify(key)}:${toJson(part)}`)}}`;
}

function inAddress(value) {
    if (value instanceof Raw) return value.text;
    return encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : toJson(value));
}

const toQueryString = (query) =>
    Object.entries(query)
        .flatMap(([name, value]) => [value ?? []].flat().map((it) => `${name}=${inAddress(it)}`))
        .join('&');

export const toForm = (file, disposition = 'name="file"; filename="upload"') =>
    Buffer.concat(
        [
            `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`,
            file,
            `\r\n--${BOUNDARY}--\r\n`,
        ].map((part) => Buffer.from(part)),
    );

function toPayload({ isForm }, body) {
    if (!isForm || body?.file === undefined) return Buffer.from(toJson(body) ?? '');
    return toForm(Buffer.isBuffer(body.file) ? body.file : toJson(body.file));
}

/** Gives `{ status, answer }`. Redirects are not followed. */
export function exchange(address, { payload = Buffer.alloc(0), headers, ...options }) {
    return new Promise((resolve, reject) => {
        const sized = { 'content-length': payload.length, ...headers };
        const signal = AbortSignal.timeout(PATIENCE_MS);
        request(address, { ...options, headers: sized, signal }, async (response) => {
            const bytes = await buffer(response).catch(reject);
            const isJson =
                /json/.test(response.headers['content-type']) &&
                !response.headers['content-encoding'];
            resolve({ status: response.statusCode, answer: isJson ? JSON.parse(bytes) : null });
        })
            .on('error', reject)
            .end(payload);
    });
}

export function sendRequest(address, route, { accessToken }, input) {
    const { params, query = {}, body, headers } = input;
    const path = route.path.replace(/\{(\w+)\}/g, (_, name) => inAddress(params[name]));
    return exchange(address, {
        method: route.method,
        path: `${path}?${toQueryString(query)}`,
        payload: toPayload(route, body),
        headers: {
            authorization: `Bearer ${accessToken}`,
            ...('body' in input && {
                'content-type': route.isForm ? FORM_TYPE : 'application/json',
            }),
            ...headers,
        },
    });
}

let lastPacketId = 1e6;

/** Emits `args`, which is JSON text. Gives `{ answer }`, or `{ isDropped }` if the link ends first. */
export function sendEvent(socket, args) {
    const id = ++lastPacketId;
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error('No acknowledgement')), PATIENCE_MS);
        const onPacket = (packet) => packet.id === id && finish({ answer: packet.data[0] });
        const onDrop = () => finish({ isDropped: true });
        function finish(outcome) {
            clearTimeout(timer);
            socket.off('disconnect', onDrop).io.off('packet', onPacket);
            resolve(outcome);
        }
        socket.on('disconnect', onDrop).io.on('packet', onPacket);
        socket.io.engine.write(`2${id}[${args}]`);
    });
}
