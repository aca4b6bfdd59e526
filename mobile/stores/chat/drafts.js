import { create } from 'zustand';
import { cache } from '../cache';

const NO_DRAFT = { text: '', inquiry: null };

const useDrafts = create(() => ({}));

/** What is being written in a conversation, and the job or item that it will name. */
export const useDraft = (id) => useDrafts((drafts) => drafts[id] ?? NO_DRAFT);
export const draftOf = (id) => useDrafts.getState()[id] ?? NO_DRAFT;

export function editDraft(id, changes) {
    useDrafts.setState({ [id]: { ...draftOf(id), ...changes } });
    cache.setItem(`draft:${id}`, JSON.stringify(draftOf(id)));
}

export async function restoreDraft(id) {
    const json = await cache.getItem(`draft:${id}`);
    if (json && !useDrafts.getState()[id]) useDrafts.setState({ [id]: JSON.parse(json) });
}

export const closeDrafts = () => useDrafts.setState({}, true);
