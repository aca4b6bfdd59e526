export { NewStatusScreen as default } from '../../../components/statuses/NewStatusScreen';
