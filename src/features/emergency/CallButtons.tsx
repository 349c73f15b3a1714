import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getEmergencyNumber } from '@core/emergency/emergencyNumber';
import { useAccount, useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { getCountryName } from '@i18n/countryNames';
import { Button } from '@ui/components/Button';

/**
 * When `countryCode` is null, the number for the selected area is only a second option, because the
 * user may be viewing a map of another country.
 */
export function CallButtons({ countryCode }: { countryCode: string | null }): ReactNode {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const areaCountryCode = useStore(
    useAccount().selectedAreaStore,
    ({ selection }) => selection.area?.country ?? null,
  );
  const dialNumber = useAction((number: string) => device.openUrl(`tel:${number}`));
  const primaryNumber = getEmergencyNumber(countryCode);
  const areaNumber = getEmergencyNumber(areaCountryCode);
  return (
    <>
      <Button
        variant="accent"
        size="glove"
        icon="phone"
        label={t('emergency.call', { number: primaryNumber })}
        onPress={() => dialNumber.run(primaryNumber)}
      />
      {countryCode === null && areaNumber !== primaryNumber && (
        <Button
          variant="outlined"
          size="primary"
          icon="phone-outline"
          label={t('emergency.callInCountry', {
            country: getCountryName(areaCountryCode, i18n.language),
            number: areaNumber,
          })}
          onPress={() => dialNumber.run(areaNumber)}
        />
      )}
    </>
  );
}
