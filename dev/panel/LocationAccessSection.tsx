import type { ReactNode } from 'react';

import { SectionLabel } from '@ui/components/SectionLabel';

import { SIMULATED_PERMISSIONS } from '../standIns/location/settings';
import { BOOLEAN_VALUES, SettingChoice, type PanelProps } from './SettingChoice';

const CHOICES = [
  { label: 'Foreground', settingKey: 'foregroundPermission', values: SIMULATED_PERMISSIONS },
  { label: 'Background', settingKey: 'backgroundPermission', values: SIMULATED_PERMISSIONS },
  { label: 'Precise location', settingKey: 'isLocationPrecise', values: BOOLEAN_VALUES },
  { label: 'Location services', settingKey: 'isLocationServiceEnabled', values: BOOLEAN_VALUES },
  { label: 'Start failure', settingKey: 'shouldFeedStartFail', values: BOOLEAN_VALUES },
] as const;

export function LocationAccessSection(props: PanelProps): ReactNode {
  return (
    <>
      <SectionLabel>Location access</SectionLabel>
      {CHOICES.map((choice) => (
        <SettingChoice key={choice.settingKey} {...props} {...choice} />
      ))}
    </>
  );
}
