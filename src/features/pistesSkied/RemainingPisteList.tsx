import { useBottomSheet } from '@gorhom/bottom-sheet';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Piste } from '@core/area/pistes';
import type { DifficultyConvention } from '@core/area/types';
import { PagedList } from '@features/common/PagedList';
import { Banner } from '@ui/components/Banner';
import { Divider } from '@ui/components/Divider';
import { Column } from '@ui/components/Layout';
import { SectionLabel } from '@ui/components/SectionLabel';

import { PisteRow } from './PisteRow';

/** The sheet is not virtualized, and a large area has hundreds of pistes. */
const PAGE_SIZE = 40;

interface RemainingPisteListProps {
  pistes: readonly Piste[];
  convention: DifficultyConvention;
  onSelect: (pisteId: string) => void;
}

export function RemainingPisteList({
  pistes,
  convention,
  onSelect,
}: RemainingPisteListProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  if (pistes.length === 0) {
    return <Banner icon="trophy-outline" message={t('pistesSkied.complete')} />;
  }
  return (
    <Column>
      <SectionLabel>{t('pistesSkied.remaining')}</SectionLabel>
      <PagedList
        items={pistes}
        pageSize={PAGE_SIZE}
        renderItem={(piste, index) => (
          <Fragment key={piste.id}>
            {index > 0 && <Divider />}
            <PisteRow
              piste={piste}
              convention={convention}
              onPress={() => {
                onSelect(piste.id);
                sheet.collapse();
              }}
            />
          </Fragment>
        )}
      />
    </Column>
  );
}
