export { ServicesScreen as default } from '../../../components/me/ServicesScreen';
