import type { CoreStores } from './createCoreStores';
import type { StoreContext } from './storeContext';

export const startWidgetSync: (
  context: StoreContext,
  coreStores: CoreStores,
) => void = () => undefined;
