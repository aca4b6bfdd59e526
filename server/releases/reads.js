import { createHash } from 'node:crypto';

/** What a GET of `path` gives: the status, and the JSON or else the SHA-256 of the file. */
export async function read(person, path) {
    const response = await person.send('GET', path);
    const { status, headers } = response;
    const contentType = headers.get('content-type');
    if (contentType.startsWith('application/json')) return { status, body: await response.json() };
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status, contentType, sha256: createHash('sha256').update(bytes).digest('hex') };
}
