import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_POINT_COUNT } from '@core/track/types';
import { useFormatter } from '@features/common/useFormatter';
import { useOpenSettings } from '@features/common/useOpenSettings';
import { Banner } from '@ui/components/Banner';

import type { RecordingProblem } from './useRecordingProblem';

interface ProblemBannerProps {
  problem: RecordingProblem;
  onFinish: () => void;
}

export function ProblemBanner({ problem, onFinish }: ProblemBannerProps): ReactNode {
  const { t } = useTranslation();
  const maxPointCount = useFormatter().formatCount(MAX_POINT_COUNT).text;
  const openSettings = useOpenSettings();
  const settingsAction = { label: t('recording.settings'), onPress: openSettings };
  const finishAction = { label: t('recording.finish'), onPress: onFinish };
  const title = t(`recording.problem.${problem}.title`);
  const message = `${title}. ${t(`recording.problem.${problem}.advice`, { maxPointCount })}`;

  switch (problem) {
    case 'storageFull':
    case 'writeFailed':
      return <Banner tone="error" message={message} />;
    case 'pointLimit':
      return <Banner tone="error" message={message} action={finishAction} />;
    case 'serviceDisabled':
    case 'permissionDenied':
    case 'approximate':
      return <Banner tone="error" message={message} action={settingsAction} />;
    case 'noSignal':
    case 'weakSignal':
      return <Banner tone="warning" message={message} />;
    case 'foregroundOnly':
      return <Banner tone="warning" message={message} action={settingsAction} />;
    case 'earlierDay':
      return <Banner tone="warning" message={message} action={finishAction} />;
    case 'sessionExpired':
      return <Banner message={message} />;
    case 'interrupted':
      return <Banner message={message} action={finishAction} />;
  }
}
