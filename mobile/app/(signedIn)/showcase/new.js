export { NewItemScreen as default } from '../../../components/showcase/NewItemScreen';
