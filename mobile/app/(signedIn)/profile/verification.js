export { VerificationScreen as default } from '../../../components/me/VerificationScreen';
