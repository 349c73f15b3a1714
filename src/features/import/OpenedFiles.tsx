import { router } from 'expo-router';
import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useAccount, useServices } from '@features/common/appContext';
import { useIsSignedIn } from '@features/shell/useIsSignedIn';
import type { SelectedFile } from '@services/filePicker';
import { useShowToast } from '@ui/components/Toast';

interface OpenedFilesState {
  files: SelectedFile[];
}

const OpenedFilesContext = createContext<StoreApi<OpenedFilesState> | null>(null);

/** Holds the files sent with "Open with" through sign-in and profile setup. */
export function OpenedFilesProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const showToast = useShowToast();
  const isSignedIn = useIsSignedIn();
  const [store] = useState(() => createStore<OpenedFilesState>(() => ({ files: [] })));

  const handleOpenedFile = useEffectEvent((file: SelectedFile) => {
    store.setState(({ files }) => ({ files: [...files, file] }));
    if (!isSignedIn) {
      showToast(t('import.signInFirst'));
    }
  });
  useEffect(
    () => filePicker.subscribeToOpenedFiles((file) => handleOpenedFile(file)),
    [filePicker],
  );

  return <OpenedFilesContext value={store}>{children}</OpenedFilesContext>;
}

/** Imports the opened files into the signed-in account and shows the Import screen. */
export function OpenedFilesImporter(): ReactNode {
  const store = use(OpenedFilesContext);
  if (store === null) {
    throw new Error('OpenedFilesImporter must be rendered below OpenedFilesProvider');
  }
  const files = useStore(store, (state) => state.files);
  const { importStore } = useAccount();

  useEffect(() => {
    if (files.length > 0) {
      // A further file can arrive between the render and this effect.
      store.setState((state) => ({ files: state.files.filter((file) => !files.includes(file)) }));
      void importStore.getState().importFiles(files);
      router.navigate('/import');
    }
  }, [files, store, importStore]);

  return null;
}
