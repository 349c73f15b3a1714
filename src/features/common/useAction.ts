import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCause } from '@core/errors/errorCause';
import { useShowToast } from '@ui/components/Toast';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
}

/** Wraps an asynchronous user action: tracks its progress and shows the cause of a failure. */
export function useAction<Arguments extends unknown[]>(
  operation: (...actionArguments: Arguments) => unknown,
): Action<Arguments> {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that applies `isPending`.
  const isPendingRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await operation(...actionArguments);
    } catch (error) {
      const cause = getErrorCause(error);
      if (cause === 'unknown') {
        console.error(error);
      }
      showToast(t(`errors.${cause}`));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
