import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTargets, type ColorName } from '../tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Static content at the end of the row. */
  trailing?: ReactNode;
  /** Controls at the end of the row, outside its pressable area. They replace the chevron. */
  actions?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  children,
  leading,
  trailing,
  actions,
  onPress,
  hasChevron = onPress !== undefined && !actions,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column fill>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </View>
      )}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.primary,
    paddingVertical: 10,
  },
  chevron: { marginLeft: -spacing.sm },
});
