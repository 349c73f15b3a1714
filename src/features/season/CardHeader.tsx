import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@ui/components/AppText';
import { Row } from '@ui/components/Layout';
import { spacing } from '@ui/tokens';

/** `detail` moves below `title` when one line cannot hold both. */
export function CardHeader({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Row align="baseline" justify="space-between" style={styles.header}>
      <AppText variant="bodyStrong" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
