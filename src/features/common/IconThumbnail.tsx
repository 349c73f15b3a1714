import type { ReactNode } from 'react';

import { Icon, type IconName } from '@ui/components/Icon';
import { Column } from '@ui/components/Layout';
import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';

interface IconThumbnailProps {
  icon: IconName;
  size?: number;
  isError?: boolean;
}

/** Replaces a `LineThumbnail` in a row that has no line to draw. */
export function IconThumbnail({ icon, size = 56, isError = false }: IconThumbnailProps): ReactNode {
  const backgroundColor = useColors()[isError ? 'errorContainer' : 'surfaceVariant'];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.sm, backgroundColor }}
    >
      <Icon name={icon} color={isError ? 'error' : 'textSecondary'} />
    </Column>
  );
}
