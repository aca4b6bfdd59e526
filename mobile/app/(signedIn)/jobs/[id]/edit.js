export { EditJobScreen as default } from '../../../../components/jobs/EditJobScreen';
