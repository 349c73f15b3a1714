import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStartDate } from '@core/season/seasonDays';
import { BackupLabel } from '@features/common/BackupLabel';
import { useFormatter } from '@features/common/useFormatter';
import { getDaySubtitle, getDayTitle } from '@features/logbook/dayLabels';
import { AppText } from '@ui/components/AppText';
import { IconButton } from '@ui/components/IconButton';
import { Row } from '@ui/components/Layout';
import { spacing } from '@ui/tokens';

import { useOpenedDay } from './openedDay/openedDayContext';
import { RenameDayDialog } from './RenameDayDialog';

export function DayHeading(): ReactNode {
  const { t } = useTranslation();
  const { day } = useOpenedDay();
  const [isRenaming, setIsRenaming] = useState(false);
  const backupState = day.backup.state;
  const title = getDayTitle(day, t);
  const date = useFormatter().formatDate(getStartDate(day), 'full');
  return (
    <View>
      <Row>
        <AppText role="heading" variant="sheetTitle" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="pencil-outline"
          color="textSecondary"
          label={t('day.rename')}
          onPress={() => setIsRenaming(true)}
          style={styles.renameButton}
        />
      </Row>
      <Row style={styles.details}>
        <AppText variant="secondary" color="textSecondary">
          {getDaySubtitle(day, date)}
        </AppText>
        {backupState !== 'refused' && (
          <BackupLabel
            state={backupState}
            text={t(backupState === 'synced' ? 'day.backedUp' : 'logbook.backupPending')}
          />
        )}
      </Row>
      {isRenaming && <RenameDayDialog onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  renameButton: { marginVertical: -spacing.sm },
  details: { flexWrap: 'wrap', columnGap: spacing.sm },
});
