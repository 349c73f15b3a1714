import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@core/time/constants';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { Row } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';

import type { PanelProps } from './SettingChoice';

const INCREMENTS_MS = { '+1 min': MS_PER_MINUTE, '+1 h': MS_PER_HOUR, '+1 day': MS_PER_DAY };

export function ClockSection({ devSettings }: PanelProps): ReactNode {
  const clockOffsetMs = useStore(devSettings, (settings) => settings.clockOffsetMs);
  return (
    <>
      <SectionLabel>Clock</SectionLabel>
      <AppText>{`${(clockOffsetMs / MS_PER_HOUR).toFixed(2)} h ahead of the system clock`}</AppText>
      <Row gap="xs">
        {Object.entries(INCREMENTS_MS).map(([label, incrementMs]) => (
          <Button
            key={label}
            label={label}
            variant="outlined"
            onPress={() => devSettings.setState({ clockOffsetMs: clockOffsetMs + incrementMs })}
          />
        ))}
        <Button
          label="Reset"
          variant="text"
          onPress={() => devSettings.setState({ clockOffsetMs: 0 })}
        />
      </Row>
    </>
  );
}
