import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Touchable } from '@ui/components/Touchable';
import { spacing, touchTargets } from '@ui/tokens';

const PROVIDER_NAME = 'Open-Meteo.com';
const PROVIDER_URL = 'https://open-meteo.com/';

/** The data's license, CC BY 4.0, requires this link wherever a forecast is shown. */
export function WeatherCredit({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const openProviderSite = useAction(() => device.openUrl(PROVIDER_URL));
  const credit = t('weather.credit', { provider: PROVIDER_NAME });
  return (
    <Touchable
      role="link"
      aria-label={credit}
      hitSlop={{ bottom: spacing.sm }}
      onPress={openProviderSite.run}
      style={isCompact ? styles.compactLink : styles.link}
    >
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {isCompact ? PROVIDER_NAME : credit}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: touchTargets.standard, alignSelf: 'flex-start' },
  compactLink: { alignItems: 'center', paddingTop: 2 },
  text: { textDecorationLine: 'underline' },
});
