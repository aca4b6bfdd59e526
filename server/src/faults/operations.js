// An operation is `{ name, schema }`: a route or a socket event, with one JSON Schema for all its input.
import * as z from 'zod';

const objectOf = (fields) => ({
    type: 'object',
    properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    required: fields.filter((field) => field.required).map(({ name }) => name),
});

const inputOf = (parts) =>
    objectOf(
        Object.entries(parts)
            .filter(([, schema]) => schema)
            .map(([name, schema]) => ({ name, schema, required: true })),
    );

/** A route's input has `params`, `query` and `body`, as far as it takes them. */
export const routesOf = (document) =>
    Object.entries(document.paths).flatMap(([path, methods]) =>
        Object.entries(methods).map(([verb, { parameters = [], requestBody }]) => {
            const fieldsIn = (place) => parameters.filter((field) => field.in === place);
            const [params, query] = ['path', 'query']
                .map(fieldsIn)
                .map((fields) => fields.length > 0 && objectOf(fields));
            const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
            const method = verb.toUpperCase();
            return {
                name: `${method} ${path}`,
                method,
                path,
                isForm: type === 'multipart/form-data',
                schema: inputOf({ params, query, body: content?.schema }),
            };
        }),
    );

/** An event's input is its `body`. */
export const eventsOf = ({ clientEvents }) =>
    [...clientEvents].map(([name, { schema = null }]) => ({
        name,
        schema: inputOf({ body: z.toJSONSchema(schema ?? z.object({}), { io: 'input' }) }),
    }));

/** The dotted path of every part that a schema describes, such as `body.items.0.name`. */
export function pathsOf(schema, prefix = '') {
    const choices = schema.oneOf ?? schema.anyOf;
    if (choices) return [...new Set(choices.flatMap((choice) => pathsOf(choice, prefix)))];
    return Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {})).flatMap(
        ([key, part]) => [prefix + key, ...pathsOf(part, `${prefix}${key}.`)],
    );
}

export const valueAt = (input, path) => path.split('.').reduce((part, key) => part?.[key], input);

/** A copy of `input` with another value at `path`. */
export function withValueAt(input, path, value) {
    const [key, ...rest] = path.split('.');
    const part = rest.length > 0 ? withValueAt(input[key], rest.join('.'), value) : value;
    return Array.isArray(input) ? input.with(key, part) : { ...input, [key]: part };
}
