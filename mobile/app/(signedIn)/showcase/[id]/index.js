export { ItemScreen as default } from '../../../../components/showcase/ItemScreen';
