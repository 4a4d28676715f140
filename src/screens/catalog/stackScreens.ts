import { CollectionScreen } from './CollectionScreen';
import { DetailScreen } from './detail/DetailScreen';

export const catalogStackScreens = { CatalogCollection: CollectionScreen, CatalogDetail: DetailScreen };
