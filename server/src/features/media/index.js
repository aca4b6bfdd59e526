export const mediaUrl = (mediaId) => mediaId && `/api/media/${mediaId}`;
