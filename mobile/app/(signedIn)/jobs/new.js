export { NewJobScreen as default } from '../../../components/jobs/NewJobScreen';
