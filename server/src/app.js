import { existsSync, readdirSync } from 'node:fs';
import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify, { LogController } from 'fastify';
import { openCatalog } from './features/catalog/index.js';
import { addApiHeaders } from './platform/apiHeaders.js';
import { guardRoutes } from './platform/authGuard.js';
import { CONNECTION_RULES } from './platform/connections.js';
import { openContext } from './platform/context.js';
import { notFound, replyWithFailure } from './platform/errors.js';
import { scheduleHousekeeping } from './platform/housekeeping.js';
import { describeRoutes } from './platform/openApi.js';
import { useZodSchemas } from './platform/schemas.js';
import { serveWebApp } from './platform/webApp.js';

const FEATURES = new URL('./features/', import.meta.url);
const MAX_BODY_BYTES = 128 * 1024;

const COMPRESSION = {
    globalDecompression: false,
    // An answer this small compresses in less time than setting up a stream for it takes.
    syncThreshold: 32 * 1024,
    // Most answers are a few kilobytes. These settings halve their cost, for a few more bytes.
    zlibOptions: { level: 3, windowBits: 13, memLevel: 5, chunkSize: 2048 },
    brotliOptions: {
        chunkSize: 2048,
        params: { [zlib.BROTLI_PARAM_QUALITY]: 2, [zlib.BROTLI_PARAM_LGWIN]: 16 },
    },
};

/** Each folder under features/ with a plugin.js is loaded as `plugin(api, ctx)`. */
async function importPlugins() {
    const plugins = [];
    for (const feature of readdirSync(FEATURES)) {
        const entry = new URL(`${feature}/plugin.js`, FEATURES);
        if (existsSync(entry)) plugins.push((await import(entry)).default);
    }
    return plugins;
}

async function serveApi(api, ctx) {
    addApiHeaders(api);
    await api.register(compress, COMPRESSION);
    guardRoutes(api, ctx);
    const refuse = () => Promise.reject(notFound());
    api.setNotFoundHandler(refuse);
    // Or the web app's own wildcard would take these, with other headers and no rate limit.
    api.get('/*', { config: { access: 'public' }, schema: { hide: true } }, refuse);
    api.get('/health', { config: { access: 'public' } }, ctx.health);
    api.get('/openapi.json', { config: { access: 'public' } }, () => api.swagger());

    for (const plugin of ctx.config.plugins ?? (await importPlugins())) {
        await api.register(async (scope) => plugin(scope, ctx));
    }
}

export async function buildApp(config) {
    const ctx = await openContext(config);
    ctx.catalog = await openCatalog(ctx);
    scheduleHousekeeping(ctx);

    const app = Fastify({
        loggerInstance: ctx.log,
        logController: new LogController({ disableRequestLogging: config.LOG_LEVEL !== 'debug' }),
        bodyLimit: MAX_BODY_BYTES,
        trustProxy: (_address, hop) => hop < config.TRUST_PROXY_HOPS,
        frameworkErrors: replyWithFailure,
        ...CONNECTION_RULES,
        // Fastify's own refusal has no code, and a request on an open connection can still be served.
        return503OnClosing: false,
        // Loading a large map index takes longer than the default ten seconds allow.
        pluginTimeout: 0,
    });
    app.decorate('ctx', ctx);
    useZodSchemas(app, config);
    app.setErrorHandler(replyWithFailure);
    app.addHook('onListen', async () => ctx.scheduler.start());
    app.addHook('preClose', async () => {
        // Otherwise a connection whose request is still open is kept alive, and holds up the stop.
        app.server.keepAliveTimeout = 1;
        ctx.realtime.io.engine.close();
    });
    app.addHook('onClose', ctx.close);

    await app.register(cookie);
    await describeRoutes(app);
    await app.register((api) => serveApi(api, ctx), { prefix: '/api' });
    await app.register((site) => serveWebApp(site, config));
    ctx.realtime.io.attach(app.server);
    return app;
}
