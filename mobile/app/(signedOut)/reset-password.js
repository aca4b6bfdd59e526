export { ResetPasswordScreen as default } from '../../components/welcome/ResetPasswordScreen';
