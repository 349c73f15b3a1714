import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { LoadingState } from '@features/common/LoadStates';
import { ScreenScrollView } from '@features/common/Screen';
import { useAction } from '@features/common/useAction';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { spacing } from '@ui/tokens';

import { useSyncDays } from './useSyncDays';

/** Keeps `children` from presenting the days on a new device as all the days of the account. */
export function DownloadGuard({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { daysStore } = useAccount();
  const downloadState = useStore(daysStore, (state) => state.downloadState);
  const hasDays = useStore(daysStore, (state) => state.days.length > 0);
  const retry = useAction(useSyncDays());

  if (!hasDays && downloadState === 'running') {
    return (
      <ScreenScrollView>
        <LoadingState blockHeights={[172, 80, 80, 80, 80]} />
      </ScreenScrollView>
    );
  }
  if (!hasDays && downloadState === 'failed') {
    return (
      <ScreenScrollView>
        <EmptyState
          icon="cloud-off-outline"
          title={t('logbook.downloadFailedTitle')}
          message={t('logbook.downloadFailed')}
        >
          <Button label={t('common.retry')} isLoading={retry.isPending} onPress={retry.run} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <>
      {downloadState === 'failed' && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message={t('logbook.downloadIncomplete')}
            action={{ label: t('common.retry'), onPress: retry.run }}
          />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
