import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SkiArea } from '@core/area/types';
import { SCREEN_CONTENT_STYLE } from '@features/common/Screen';
import { useThrottledPosition } from '@features/common/useThrottledPosition';
import { useCurrentPosition } from '@features/recording/useCurrentPosition';
import { Column } from '@ui/components/Layout';
import { spacing } from '@ui/tokens';

import { AreaSuggestions } from './AreaSuggestions';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

/** A search field over its results. It fills its parent and has its own horizontal padding. */
export function AreaSearch({ onSelect }: { onSelect: (area: SkiArea) => void }): ReactNode {
  const [text, setText] = useState('');
  const position = useThrottledPosition(useCurrentPosition().position);
  const query = text.trim();
  return (
    <Column fill gap="md">
      <SearchField text={text} onChangeText={setText} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      >
        {query === '' ? (
          <AreaSuggestions position={position} onSelect={onSelect} />
        ) : (
          <SearchResults query={query} position={position} onSelect={onSelect} />
        )}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
