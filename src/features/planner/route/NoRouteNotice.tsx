import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteAlternative, RouteOptions } from '@core/plannedRoute/search';
import { Banner } from '@ui/components/Banner';
import { Button } from '@ui/components/Button';

interface NoRouteNoticeProps {
  alternatives: readonly RouteAlternative[];
  onApply: (options: RouteOptions) => void;
}

export function NoRouteNotice({ alternatives, onApply }: NoRouteNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        message={t(
          alternatives.length > 0 ? 'planner.noRoute.restricted' : 'planner.noRoute.unreachable',
        )}
      />
      {alternatives.map(({ change, options }) => (
        <Button
          key={change}
          label={t(`planner.noRoute.${change}`, {
            difficulty: t(`feature.difficulty.${options.maxDifficulty}`),
          })}
          onPress={() => onApply(options)}
        />
      ))}
    </>
  );
}
