import { useAction, type Action } from '@features/common/useAction';

export function useExportDay(): Action<[dayId: string]> {
  return useAction((_dayId: string) => {});
}
