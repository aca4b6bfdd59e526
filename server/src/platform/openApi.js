import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../package.json' with { type: 'json' };

const OPEN_API = {
    info: { title: 'Expert Market', version: manifest.version },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    security: [{ bearer: [] }],
};

const REFUSAL = {
    description: 'A refusal',
    type: 'object',
    required: ['code'],
    properties: {
        code: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
    },
};

const UNDECLARED = { default: { description: 'Success, as in docs/api', type: 'null' } };

function describeRoute(declared) {
    const { schema = {}, url } = jsonSchemaTransform(declared);
    const response = { ...(schema.response ?? UNDECLARED), '4xx': REFUSAL };
    const isPublic = declared.route.config?.access === 'public';
    return { url, schema: { ...schema, response, ...(isPublic && { security: [] }) } };
}

/** Gives `app.swagger()`, the OpenAPI document of the routes added after this. */
export const describeRoutes = (app) =>
    app.register(swagger, { openapi: OPEN_API, transform: describeRoute });
