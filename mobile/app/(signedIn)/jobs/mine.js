export { MyJobsScreen as default } from '../../../components/jobs/MyJobsScreen';
