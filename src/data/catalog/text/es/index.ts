export { CATALOG_TEXT } from '../en';
