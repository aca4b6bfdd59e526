export { JobScreen as default } from '../../../../components/jobs/JobScreen';
