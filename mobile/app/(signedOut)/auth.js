export { SocialReturnScreen as default } from '../../components/welcome/SocialReturnScreen';
