import assert from 'node:assert/strict';
import { parseOrRefuse } from '@expert-market/domain/fields';
import * as z from 'zod';

function validateWith({ schema }) {
    const compiled = z.compile(schema);
    return (value) => {
        try {
            return { value: parseOrRefuse(compiled, value) };
        } catch (error) {
            return { error };
        }
    };
}

function serializeChecked({ schema }) {
    return (body) => {
        const json = JSON.stringify(body);
        assert.deepEqual(JSON.parse(json), schema.parse(JSON.parse(json)));
        return json;
    };
}

/** Requests are always validated. Tests also fail an answer that strays from its schema. */
export function useZodSchemas(app, { checksAnswers }) {
    app.setValidatorCompiler(validateWith);
    app.setSerializerCompiler(checksAnswers ? serializeChecked : () => JSON.stringify);

    // Many HTTP clients name JSON as the type even when a call has no body.
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
        body === '' ? done(null, undefined) : parseJson(request, body, done),
    );
}
