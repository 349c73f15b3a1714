import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '../tokens';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      onPress={() => onChange(!value)}
      actions={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          style={{ marginLeft: spacing.md }}
        />
      }
    />
  );
}
