export { EditItemScreen as default } from '../../../../components/showcase/EditItemScreen';
