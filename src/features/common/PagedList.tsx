import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/components/Button';

interface PagedListProps<Item> {
  items: readonly Item[];
  pageSize: number;
  /** Returns an element with a `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Renders one page of `items`, and a button that appends the next. For use in a scroll view. */
export function PagedList<Item>({ items, pageSize, renderItem }: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.expand')}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
