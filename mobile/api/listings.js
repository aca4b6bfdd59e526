import { toQuery } from '@expert-market/domain/filterQuery';
import { client } from './client';

const pathOf = (list, id) => `/${list}/${encodeURIComponent(id)}`;
const pagesOf = (path, query) => (page, options) => client.get(path, { ...query, page }, options);

export const boardPages = (board, filters) => pagesOf(`/boards/${board}`, toQuery(filters));

export const myJobPages = pagesOf('/me/jobs');
export const fetchJob = (id) => client.get(pathOf('jobs', id));
export const postJob = (job, options) => client.post('/jobs', job, options);
export const changeJob = (id, changes) => client.patch(pathOf('jobs', id), changes);
export const deleteJob = (id) => client.delete(pathOf('jobs', id));

const applicationsOf = (jobId) => `${pathOf('jobs', jobId)}/applications`;
export const myApplicationPages = pagesOf('/me/applications');
export const applicantPages = (jobId, state) => pagesOf(applicationsOf(jobId), toQuery({ state }));
export const fetchApplication = (id) => client.get(pathOf('applications', id));
export const applyToJob = (jobId, application, options) =>
    client.post(applicationsOf(jobId), application, options);
export const setApplicationState = (id, state) =>
    client.patch(pathOf('applications', id), { state });

export const myItemPages = pagesOf('/me/showcase');
export const fetchItem = (id) => client.get(pathOf('showcase', id));
export const postItem = (item, options) => client.post('/showcase', item, options);
export const changeItem = (id, changes) => client.patch(pathOf('showcase', id), changes);
export const deleteItem = (id) => client.delete(pathOf('showcase', id));
