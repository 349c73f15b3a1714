import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Quantity } from '@core/format/quantityFormatter';
import { useAccount } from '@features/common/appContext';
import { useFormatter } from '@features/common/useFormatter';
import type { ImportResult } from '@state/importFile';
import { AppText } from '@ui/components/AppText';
import { SummaryCard } from '@ui/components/Card';
import { StatGrid } from '@ui/components/Stat';

export function ImportSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { fileCount, progress, results } = useStore(useAccount().importStore);
  const isCanceled = results.some(({ outcome }) => outcome === 'canceled');
  const finalTitle = t(isCanceled ? 'import.stopped' : 'import.finished');

  function countOutcomes(...outcomes: ImportResult['outcome'][]): Quantity {
    return formatCount(results.filter(({ outcome }) => outcomes.includes(outcome)).length);
  }

  return (
    <SummaryCard>
      <AppText role="heading" aria-live="polite" variant="title" color="onInverse">
        {progress
          ? t('import.progress', { fileNumber: progress.fileIndex + 1, fileCount })
          : finalTitle}
      </AppText>
      <StatGrid
        isInverse
        stats={[
          { label: t('import.importedCount'), quantity: countOutcomes('imported') },
          { label: t('import.duplicateCount'), quantity: countOutcomes('duplicate') },
          { label: t('import.failedCount'), quantity: countOutcomes('refused', 'failed') },
        ]}
      />
    </SummaryCard>
  );
}
