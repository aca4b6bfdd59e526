export { forgetDownloads, openDocument } from './documents';
export { discardFile, discardKeptFiles, formPartOf, keepFile, previewUri } from './files';
export { describeRecording, pickDocument, pickPhotos, pickVideo } from './pickers';
