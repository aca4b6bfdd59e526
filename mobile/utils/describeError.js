import i18n from '../locales/i18n';
import { formatterFor } from './format';

/** Words a field's problem, given as `CODE` or `CODE:limit`. */
export function describeProblem(problem) {
    const [code, limit] = problem.split(':');
    const values = { limit: limit && formatterFor(i18n.language).number(Number(limit)) };
    return i18n.t([`problems.${code}`, 'problems.INVALID'], values);
}

export function describeError(error) {
    const [problem] = Object.values(error.fields ?? {});
    if (error.code === 'INVALID_INPUT' && problem) return describeProblem(problem);
    return i18n.t([`errors.${error.code}`, 'errors.SERVER_ERROR']);
}
