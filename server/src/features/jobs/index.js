import { jobCardAnswer } from './answers.js';
import { readCards, selectForBoard } from './jobQueries.js';
import { JOB_SUBJECT } from './jobRules.js';

export const jobSource = {
    table: 'jobs',
    subjectPrefix: JOB_SUBJECT,
    cardAnswer: jobCardAnswer,
    selectForBoard,
    readCards,
};
