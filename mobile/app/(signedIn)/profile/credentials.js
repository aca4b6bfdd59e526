export { CredentialsScreen as default } from '../../../components/me/SectionScreens';
