export { ApplyScreen as default } from '../../../../components/applications/ApplyScreen';
