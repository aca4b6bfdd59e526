import { itemAnswer } from './answers.js';
import { readCards, selectForBoard } from './queries.js';
import { ITEM_SUBJECT } from './rules.js';

export const itemSource = {
    table: 'showcaseItems',
    subjectPrefix: ITEM_SUBJECT,
    cardAnswer: itemAnswer,
    selectForBoard,
    readCards,
};
