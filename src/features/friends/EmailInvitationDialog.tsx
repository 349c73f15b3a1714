import { useFormik, type FormikHelpers } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { ApiError } from '@core/errors/requestErrors';
import { useAccount } from '@features/common/appContext';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { Button } from '@ui/components/Button';
import { TextField } from '@ui/components/TextField';
import { useShowToast } from '@ui/components/Toast';

/** The server has the exact rules. Yup's `email()` would refuse internationalized domains. */
const FORM_SCHEMA = object({
  email: string()
    .trim()
    .required()
    .matches(/^[^\s@]+@[^\s@]+$/),
});

interface FormValues {
  email: string;
}

export function EmailInvitationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { friendsStore } = useAccount();
  const send = useAction(async (values: FormValues, helpers: FormikHelpers<FormValues>) => {
    const email = values.email.trim();
    try {
      await friendsStore.getState().createInvitation(email);
      showToast(t('friends.invitation.sent', { email }));
      onClose();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'invalid_request')) {
        throw error;
      }
      helpers.setFieldError('email', error.code);
    }
  });
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: FORM_SCHEMA,
    onSubmit: send.run,
  });
  const isInvalid = form.touched.email && form.errors.email;

  return (
    <Dialog title={t('friends.invitation.byEmail')} isDismissable={!form.dirty} onClose={onClose}>
      <TextField
        autoFocus
        label={t('friends.invitation.email')}
        value={form.values.email}
        error={isInvalid ? t('friends.invitation.invalidEmail') : undefined}
        hint={t('friends.invitation.validity')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={form.handleChange('email')}
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('friends.invitation.send')}
        size="primary"
        isLoading={send.isPending}
        onPress={form.submitForm}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
