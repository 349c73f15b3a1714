import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Season } from '@core/season/season';
import { Button } from '@ui/components/Button';
import { Icon } from '@ui/components/Icon';
import { spacing } from '@ui/tokens';

import { SelectDialog } from './dialogs/SelectDialog';

interface SeasonPickerProps {
  seasons: readonly Season[];
  value: Season;
  onChange: (season: Season) => void;
}

export function SeasonPicker({ seasons, value, onChange }: SeasonPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        label={value}
        aria-label={`${t('common.season')}: ${value}`}
        trailing={<Icon name="chevron-down" size={20} />}
        onPress={() => setIsOpen(true)}
        style={{ marginRight: spacing.sm }}
      />
      {isOpen && (
        <SelectDialog
          label={t('common.season')}
          options={seasons.map((season) => ({ value: season, label: season }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
