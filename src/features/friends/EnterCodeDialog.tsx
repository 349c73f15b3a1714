import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { parseInvitationCode } from '@core/friends/invitationCode';
import type { InvitationRefusal } from '@core/friends/invitationRefusal';
import { Dialog } from '@features/common/dialogs/Dialog';
import { useAction } from '@features/common/useAction';
import { Button } from '@ui/components/Button';
import { TextField } from '@ui/components/TextField';

import { useAcceptInvitation } from './useAcceptInvitation';

const FORM_SCHEMA = object({ code: string().transform(parseInvitationCode).required() });

export function EnterCodeDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const acceptInvitation = useAcceptInvitation();
  const [refusalsByCode, setRefusalsByCode] = useState<Record<string, InvitationRefusal>>({});
  const accept = useAction(async (values: { code: string }) => {
    const { code } = FORM_SCHEMA.cast(values);
    const refusal = await acceptInvitation(code);
    if (refusal) {
      setRefusalsByCode({ ...refusalsByCode, [code]: refusal });
    } else {
      onClose();
    }
  });
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: FORM_SCHEMA,
    onSubmit: accept.run,
  });
  const currentRefusal = refusalsByCode[parseInvitationCode(form.values.code) ?? ''];
  const formatError = form.touched.code && form.errors.code ? t('friends.code.invalid') : undefined;

  return (
    <Dialog title={t('friends.enterCode')} isDismissable={!form.dirty} onClose={onClose}>
      <TextField
        autoFocus
        label={t('friends.code.label')}
        value={form.values.code}
        error={currentRefusal ? t(`friends.refusal.${currentRefusal}`) : formatError}
        hint={t('friends.code.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={form.handleChange('code')}
        onSubmitEditing={currentRefusal ? undefined : form.submitForm}
      />
      <Button
        label={t('friends.code.submit')}
        size="primary"
        isLoading={accept.isPending}
        disabled={currentRefusal !== undefined}
        onPress={form.submitForm}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
