import type { AccountContext } from '@data/accountContext';
import type { AreaCatalog } from '@data/areas/areaCatalog';
import type { FileStore } from '@services/fileStore';

export interface PackContext extends AccountContext {
  areaCatalog: AreaCatalog;
  fileStore: FileStore;
}
