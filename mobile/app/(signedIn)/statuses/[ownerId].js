export { StatusViewerScreen as default } from '../../../components/statuses/StatusViewerScreen';
