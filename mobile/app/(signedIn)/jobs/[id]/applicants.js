export { ApplicantsScreen as default } from '../../../../components/applications/ApplicantsScreen';
