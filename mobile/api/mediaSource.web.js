// Image and video tags send no header; the media cookie authorizes them.
export const mediaSource = (url) => ({ uri: url });
