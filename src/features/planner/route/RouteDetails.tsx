import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DifficultyConvention } from '@core/area/types';
import type { StepSummary } from '@core/plannedRoute/summary';
import { PagedList } from '@features/common/PagedList';
import { Banner } from '@ui/components/Banner';

import { RouteProfile } from './RouteProfile';
import { StepRow, type StepEditor } from './StepRow';

const STEP_PAGE_SIZE = 50;

interface RouteDetailsProps {
  steps: readonly StepSummary[];
  convention: DifficultyConvention;
  editor?: StepEditor | null;
}

export function RouteDetails({ steps, convention, editor = null }: RouteDetailsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View role="list">
        <PagedList
          items={steps}
          pageSize={STEP_PAGE_SIZE}
          renderItem={(step) => (
            <StepRow key={step.number} step={step} convention={convention} editor={editor} />
          )}
        />
      </View>
      <Banner message={t('planner.openingUnknown')} />
      <RouteProfile steps={steps} convention={convention} />
    </>
  );
}
