// Spread over 256 folders, so that none grows too large to list or back up.
export const fileKey = (id) => `${id.slice(0, 2)}/${id}`;
export const thumbnailKey = (id) => `${fileKey(id)}-thumbnail`;

export const storageKeysOf = ({ id, kind }) =>
    kind === 'photo' ? [fileKey(id), thumbnailKey(id)] : [fileKey(id)];
