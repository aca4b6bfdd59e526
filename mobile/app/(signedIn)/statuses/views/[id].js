export { StatusViewsScreen as default } from '../../../../components/statuses/StatusViewsScreen';
