import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@ui/components/IconButton';

import { MenuDialog, type MenuItem } from './dialogs/MenuDialog';

interface MenuButtonProps extends Partial<
  Pick<ComponentProps<typeof IconButton>, 'label' | 'variant' | 'style'>
> {
  title: string;
  items: MenuItem[];
}

export function MenuButton({ title, items, ...buttonProps }: MenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && <MenuDialog title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
