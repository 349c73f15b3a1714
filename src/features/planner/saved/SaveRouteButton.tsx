import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateTitle } from '@core/day/title';
import { isRouteTooLarge } from '@core/plannedRoute/sizeLimit';
import { buildRouteContent } from '@core/plannedRoute/summary';
import type { NamedRoute } from '@core/plannedRoute/types';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { Button, type ButtonVariant } from '@ui/components/Button';
import { useShowToast } from '@ui/components/Toast';

import { RouteNameDialog } from './RouteNameDialog';

interface SaveRouteButtonProps {
  /** Without `id`, its name is only the suggestion in the name prompt. */
  route: NamedRoute;
  label: string;
  variant?: ButtonVariant;
  onSaved?: (routeId: string) => void;
}

export function SaveRouteButton({
  route,
  onSaved,
  ...buttonProps
}: SaveRouteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { plannedRoutesStore } = useAccount();
  const showToast = useShowToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, areaId, steps } = route;

  async function saveRoute(name: string): Promise<void> {
    const savedId = await plannedRoutesStore
      .getState()
      .saveRoute({ id, areaId, name, ...buildRouteContent(steps) });
    onSaved?.(savedId);
    showToast(t('planner.routeSaved'));
  }

  const save = useAction(async () => {
    if (isRouteTooLarge(steps)) {
      showToast(t('planner.tooLarge'));
    } else if (id === undefined) {
      setIsDialogOpen(true);
    } else {
      await saveRoute(route.name);
    }
  });

  return (
    <>
      <Button {...buttonProps} size="primary" isLoading={save.isPending} onPress={save.run} />
      {isDialogOpen && (
        <RouteNameDialog
          title={t('planner.saveRoute')}
          initialText={truncateTitle(route.name)}
          onSave={saveRoute}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
