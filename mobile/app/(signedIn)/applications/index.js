export { MyApplicationsScreen as default } from '../../../components/applications/MyApplicationsScreen';
