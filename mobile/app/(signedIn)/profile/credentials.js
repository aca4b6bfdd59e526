export { CredentialsScreen as default } from '../../../components/me/CredentialsScreen';
