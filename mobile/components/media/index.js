export { AvatarPicker } from './AvatarPicker';
export { DocumentField } from './DocumentField';
export { DocumentLink } from './DocumentLink';
export { PhotosField } from './PhotosField';
export { PhotoStage } from './PhotoStage';
export { PhotoViewer } from './PhotoViewer';
export { VideoView } from './VideoView';
