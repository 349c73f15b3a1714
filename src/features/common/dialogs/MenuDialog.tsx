import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@ui/components/Icon';
import { ListRow } from '@ui/components/ListRow';

import { Dialog, type DialogProps } from './Dialog';

export interface MenuItem {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Called after `onClose`, so it can open another dialog. */
  onPress: () => void;
}

export function MenuDialog({
  title,
  items,
  onClose,
}: Pick<DialogProps, 'title' | 'onClose'> & { items: MenuItem[] }): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {items.map(({ icon, label, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'error' : 'textPrimary'}
            leading={<Icon name={icon} color={isDestructive ? 'error' : 'textPrimary'} />}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
