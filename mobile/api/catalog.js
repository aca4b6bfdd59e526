import { exchange } from './http';

export const fetchCatalog = () => exchange({ url: '/catalog' });
