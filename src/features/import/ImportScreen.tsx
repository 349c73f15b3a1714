import { sort } from 'd3-array';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@features/common/appContext';
import { Screen, SCREEN_CONTENT_STYLE } from '@features/common/Screen';
import type { ImportResult } from '@state/importFile';
import { ListCard } from '@ui/components/Card';
import { Divider } from '@ui/components/Divider';
import { Column } from '@ui/components/Layout';
import { spacing } from '@ui/tokens';

import { ImportActions } from './ImportActions';
import { ImportGuide } from './ImportGuide';
import { ImportResultRow } from './ImportResultRow';
import { ImportSummary } from './ImportSummary';

/** Failures come first, where a long list cannot hide them. */
const OUTCOME_ORDER: ImportResult['outcome'][] = [
  'failed',
  'refused',
  'imported',
  'duplicate',
  'canceled',
];

function renderResult({ item }: { item: ImportResult }): ReactElement {
  return (
    <ListCard>
      <ImportResultRow result={item} />
    </ListCard>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileCount, results, clearResults } = useStore(useAccount().importStore);

  // A running import continues after unmount and keeps its results for the next mount.
  useEffect(() => clearResults, [clearResults]);

  return (
    <Screen title={t('import.title')}>
      {fileCount === 0 ? (
        <ImportGuide />
      ) : (
        <FlatList
          data={sort(results, ({ outcome }) => OUTCOME_ORDER.indexOf(outcome))}
          renderItem={renderResult}
          ListHeaderComponent={ImportSummary}
          contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.results]}
        />
      )}
      <Divider />
      <Column gap="sm" style={styles.actions}>
        <ImportActions />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
