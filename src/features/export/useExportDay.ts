import { useTranslation } from 'react-i18next';

import { exportDayAsGpx } from '@core/trackFile/exportDays';
import { useAccount, useServices } from '@features/common/appContext';
import { useAction, type Action } from '@features/common/useAction';
import { useShowToast } from '@ui/components/Toast';

import { loadExportedDay } from './loadExportedDay';

/** Opens the share sheet with one day as a GPX file. */
export function useExportDay(): Action<[dayId: string]> {
  const { t } = useTranslation();
  const { daysStore } = useAccount();
  const { share } = useServices();
  const showToast = useShowToast();
  return useAction(async (dayId: string) => {
    const day = await loadExportedDay(daysStore, dayId);
    if (day === null) {
      showToast(t('errors.notFound'));
    } else {
      await share.shareFile(exportDayAsGpx(day));
    }
  });
}
