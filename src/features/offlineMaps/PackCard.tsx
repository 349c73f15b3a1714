import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPackIssue, type PackIssue } from '@core/offlinePack/packIssue';
import type { OfflinePack } from '@core/offlinePack/types';
import { useAccount } from '@features/common/appContext';
import { ConfirmDialog } from '@features/common/dialogs/ConfirmDialog';
import { useAction } from '@features/common/useAction';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { ListCard } from '@ui/components/Card';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { spacing } from '@ui/tokens';

import { PackStatus } from './PackStatus';
import { PackThumbnail } from './PackThumbnail';
import { useStartDownload } from './useStartDownload';

function IssueRow({ pack, issue }: { pack: OfflinePack; issue: PackIssue }): ReactNode {
  const { t } = useTranslation();
  const startDownload = useStartDownload();
  return (
    <Row>
      <AppText
        variant="secondaryStrong"
        color={pack.state === 'failed' ? 'error' : 'warning'}
        style={styles.issueText}
      >
        {t(`offlineMaps.issues.${issue.cause}`)}
      </AppText>
      <Button
        variant="text"
        label={t(issue.action === 'retry' ? 'common.retry' : 'offlineMaps.update')}
        onPress={() => startDownload(pack.area)}
      />
    </Row>
  );
}

function CancelOrDeleteButton({ pack: { area, state } }: { pack: OfflinePack }): ReactNode {
  const { t } = useTranslation();
  const { cancelDownload, deletePack } = useAccount().offlinePacksStore.getState();
  const cancellation = useAction(() => cancelDownload(area.id));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (state === 'queued' || state === 'downloading') {
    return (
      <IconButton
        icon="close"
        label={`${t('offlineMaps.cancelDownload')}: ${area.name}`}
        onPress={() => cancellation.run()}
      />
    );
  }
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`${t('common.delete')}: ${area.name}`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('offlineMaps.deleteTitle')}
          message={t('offlineMaps.deleteMessage', { areaName: area.name })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deletePack(area.id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

export function PackCard({ pack }: { pack: OfflinePack }): ReactNode {
  const { selectedAreaStore } = useAccount();
  const issue = getPackIssue(pack);
  const openArea = useAction(async () => {
    await selectedAreaStore.getState().openArea(pack.area);
    router.dismissTo('/');
  });
  return (
    <ListCard>
      <ListRow
        leading={<PackThumbnail pack={pack} />}
        title={pack.area.name}
        actions={<CancelOrDeleteButton pack={pack} />}
        onPress={() => openArea.run()}
      >
        <PackStatus pack={pack} />
      </ListRow>
      {issue && <IssueRow pack={pack} issue={issue} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ issueText: { flex: 1, paddingVertical: spacing.sm } });
