import type { ReactNode } from 'react';

import { useColors } from '../theme';
import { radii } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

/** An icon on a tinted disc, for the start of a row. */
export function IconBadge({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  const backgroundColor = useColors().secondaryContainer;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }}
    >
      <Icon name={icon} size={size * 0.55} color="secondary" />
    </Column>
  );
}
