import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';

export interface PackContext extends AccountContext {
  areaCatalog: AreaCatalog;
}
