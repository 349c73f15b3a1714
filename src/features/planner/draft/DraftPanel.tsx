import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Dialog } from '@features/common/dialogs/Dialog';
import { LoadingState } from '@features/common/LoadStates';
import { AppText } from '@ui/components/AppText';
import { Button } from '@ui/components/Button';
import { EmptyState } from '@ui/components/EmptyState';
import { IconBadge } from '@ui/components/IconBadge';
import { Column, Row } from '@ui/components/Layout';
import { ListRow } from '@ui/components/ListRow';
import { spacing } from '@ui/tokens';

import { NoRouteNotice } from '../route/NoRouteNotice';
import { RouteDetails } from '../route/RouteDetails';
import { RouteStats } from '../route/RouteStats';
import { SavedRouteList } from '../saved/SavedRouteList';
import { SavedRouteMenu } from '../saved/SavedRouteMenu';
import { useSavedRoutes } from '../saved/useSavedRoutes';
import type { Planner } from '../usePlanner';
import type { DraftEditor } from './useDraftEditor';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 780;

function FailedConnectionDialog({ editor }: { editor: DraftEditor }): ReactNode {
  const { t } = useTranslation();
  const { failedConnection, connectStep, dismissFailedConnection } = editor;
  return (
    failedConnection && (
      <Dialog title={t('planner.noRoute.title')} onClose={dismissFailedConnection}>
        <NoRouteNotice
          alternatives={failedConnection.alternatives}
          onApply={(options) => connectStep(failedConnection.index, options)}
        />
        <Button label={t('common.cancel')} variant="text" onPress={dismissFailedConnection} />
      </Dialog>
    )
  );
}

function EmptyDraft({ planner }: { planner: Planner }): ReactNode {
  const { t } = useTranslation();
  const savedRoutes = useSavedRoutes(planner.area.id);
  const hasRoomForIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_WINDOW_HEIGHT;
  const title = t('planner.emptyTitle');
  const message = t('planner.emptyMessage');
  if (planner.isPro && planner.editor === null) {
    return <LoadingState blockHeights={[64, 64, 64]} />;
  }
  if (savedRoutes.length === 0 && hasRoomForIllustration) {
    return planner.isPro && <EmptyState icon="gesture-tap" title={title} message={message} />;
  }
  return (
    <Column>
      {planner.isPro && (
        <ListRow
          title={title}
          subtitle={message}
          leading={<IconBadge icon="gesture-tap" size={56} />}
        />
      )}
      {savedRoutes.length > 0 && (
        <SavedRouteList routes={savedRoutes} onOpen={planner.openSavedRoute} />
      )}
    </Column>
  );
}

export function DraftPanel({ planner }: { planner: Planner }): ReactNode {
  const { area, draft, editor, summary } = planner;
  return (
    <>
      {draft.savedRoute && (
        <Row style={{ marginVertical: -spacing.sm }}>
          <Column fill>
            <AppText role="heading" variant="title" numberOfLines={2}>
              {draft.savedRoute.name}
            </AppText>
          </Column>
          <SavedRouteMenu route={draft.savedRoute} onDeleted={draft.closeRoute} />
        </Row>
      )}
      {summary.steps.length > 0 ? (
        <>
          <RouteStats summary={summary} pace={planner.pace} />
          <RouteDetails
            steps={summary.steps}
            convention={area.difficultyConvention}
            editor={editor}
          />
        </>
      ) : (
        <EmptyDraft planner={planner} />
      )}
      {editor && <FailedConnectionDialog editor={editor} />}
    </>
  );
}
