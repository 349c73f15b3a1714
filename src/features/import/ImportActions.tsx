import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount, useServices } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { ProgressBar } from '@ui/components/ProgressBar';

export function ImportActions(): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { fileCount, progress, results, importFiles, cancelImport } = useStore(
    useAccount().importStore,
  );
  const chooseFiles = useAction(async () => importFiles(await filePicker.pickFiles()));

  if (progress) {
    return (
      <>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {progress.fileName}
        </AppText>
        <ProgressBar
          label={t('import.title')}
          fraction={(progress.fileIndex + progress.fileFraction) / fileCount}
        />
        <Button
          variant="outlined"
          size="primary"
          label={t('common.cancel')}
          onPress={cancelImport}
        />
      </>
    );
  }
  const hasNewDays = results.some(({ outcome }) => outcome === 'imported');
  return (
    <>
      {hasNewDays && (
        <Button
          size="primary"
          label={t('import.openLogbook')}
          onPress={() => router.dismissTo('/logbook')}
        />
      )}
      <Button
        variant={hasNewDays ? 'text' : 'primary'}
        size={hasNewDays ? 'standard' : 'primary'}
        icon="folder-open-outline"
        label={t(hasNewDays ? 'import.chooseMoreFiles' : 'import.chooseFiles')}
        isLoading={chooseFiles.isPending}
        onPress={chooseFiles.run}
      />
    </>
  );
}
