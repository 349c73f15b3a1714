import type { SkiArea } from '@core/area/types';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { useProGate } from '@features/paywall/useProGate';

/** The returned function queues a download, for a free user after a purchase. */
export function useStartDownload(): (area: SkiArea) => void {
  const runWithPro = useProGate();
  const download = useAction(useAccount().offlinePacksStore.getState().downloadPack);
  return (area) => runWithPro(() => void download.run(area));
}
