import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createI18n } from '@i18n/createI18n';

import { Dialog } from './Dialog';

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={createI18n('en')}>
      <PaperProvider>{children}</PaperProvider>
    </I18nextProvider>
  );
}

test('a dialog dismisses the open keyboard before its own field mounts', () => {
  const events: string[] = [];
  jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => void events.push('dismissKeyboard'));

  render(
    <Dialog title="Rename" onClose={jest.fn()}>
      <TextInput autoFocus ref={() => void events.push('mountField')} />
    </Dialog>,
    { wrapper: Providers },
  );

  expect(events).toEqual(['dismissKeyboard', 'mountField']);
});
