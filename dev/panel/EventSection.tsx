import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Column } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';

import { formatSettingValue, type PanelProps } from './SettingChoice';

export function EventSection({ devSettings }: PanelProps): ReactNode {
  const events = useStore(devSettings, (settings) => settings.events);
  return (
    <>
      <SectionLabel>Events</SectionLabel>
      {events.map(({ type, detail }, index) => (
        <Column key={index}>
          <AppText variant="secondaryStrong">{formatSettingValue(type)}</AppText>
          <AppText selectable variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        </Column>
      ))}
      {events.length > 0 ? (
        <Button
          label="Clear events"
          variant="outlined"
          onPress={() => devSettings.setState({ events: [] })}
        />
      ) : (
        <AppText color="textSecondary">
          Shared items, opened links and workouts appear here.
        </AppText>
      )}
    </>
  );
}
