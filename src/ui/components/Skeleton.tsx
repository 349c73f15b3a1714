import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme';
import { radii } from '../tokens';
import { Column } from './Layout';

/** Placeholder blocks in the shape of the content that is loading. */
export function Skeleton({
  label,
  blockHeights,
}: {
  label: string;
  blockHeights: number[];
}): ReactNode {
  const backgroundColor = useColors().surfaceVariant;
  return (
    <Column accessible role="progressbar" aria-label={label} gap="md">
      {blockHeights.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: radii.md }} />
      ))}
    </Column>
  );
}
