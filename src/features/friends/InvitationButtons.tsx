import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@ui/components/Button';
import { Row } from '@ui/components/Layout';

interface InvitationButtonsProps {
  onInvite: () => void;
  onEnterCode: () => void;
}

export function InvitationButtons({ onInvite, onEnterCode }: InvitationButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.row}>
      <Button
        label={t('friends.invite')}
        icon="account-plus-outline"
        onPress={onInvite}
        style={styles.button}
      />
      <Button
        label={t('friends.enterCode')}
        variant="outlined"
        onPress={onEnterCode}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '40%' },
});
