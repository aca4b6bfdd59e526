export { MyItemsScreen as default } from '../../../components/showcase/MyItemsScreen';
