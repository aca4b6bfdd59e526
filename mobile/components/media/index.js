export { AvatarPicker } from './AvatarPicker';
export { DocumentField } from './DocumentField';
export { DocumentLink } from './DocumentLink';
export { PhotoSourceButtons } from './PhotoSourceButtons';
export { PhotosField } from './PhotosField';
export { UploadRows } from './UploadRows';
export { VideoView } from './VideoView';
