import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { notFound } from './errors.js';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function contentPolicy({ MAP_STYLE_URL, SENTRY_DSN }) {
    const operatorHosts = [MAP_STYLE_URL, SENTRY_DSN]
        .filter(Boolean)
        .map((url) => new URL(url).origin);
    return {
        directives: {
            connectSrc: ["'self'", 'blob:', 'data:', ...operatorHosts],
            imgSrc: ["'self'", 'blob:', 'data:', ...operatorHosts],
            mediaSrc: ["'self'", 'blob:', 'data:'],
            workerSrc: ["'self'", 'blob:'],
            // Would break plain HTTP on a local network.
            upgradeInsecureRequests: null,
        },
    };
}

/** Serves the built web app, if there is one. Any address that is not a file is one of its screens. */
export async function serveWebApp(app, config) {
    const { WEB_DIR } = config;
    if (!existsSync(path.join(WEB_DIR, 'index.html'))) return;
    await app.register(helmet, { contentSecurityPolicy: contentPolicy(config) });
    await app.register(fastifyStatic, {
        root: path.resolve(WEB_DIR),
        preCompressed: true,
        cacheControl: false,
    });
    app.addHook('onSend', async (request, reply) => {
        const isFrozen = reply.statusCode < 400 && HASHED_NAME.test(request.url.split('?')[0]);
        reply.header(
            'cache-control',
            isFrozen ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
    });
    app.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !/^\/(_expo|assets)\//.test(request.url);
        if (!isScreen) throw notFound();
        return reply.sendFile('index.html');
    });
}
