import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@ui/components/IconButton';

import { EmergencyDialog } from './EmergencyDialog';

export function EmergencyButton({ size }: { size?: 'standard' | 'glove' }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="map"
        icon="lifebuoy"
        size={size}
        label={t('emergency.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EmergencyDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
