import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DifficultyConvention } from '@core/area/types';
import type { StepSummary } from '@core/plannedRoute/summary';
import { Banner } from '@ui/components/Banner';

import { RouteProfile } from './RouteProfile';
import { StepRow, type StepEditor } from './StepRow';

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
        {steps.map((step) => (
          <StepRow key={step.number} step={step} convention={convention} editor={editor} />
        ))}
      </View>
      <Banner message={t('planner.openingUnknown')} />
      <RouteProfile steps={steps} convention={convention} />
    </>
  );
}
