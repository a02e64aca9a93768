export { DetailsScreen as default } from '../../../../../features/documents/details/details-screen';
