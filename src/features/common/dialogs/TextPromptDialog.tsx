import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '@ui/components/Button';
import { TextField } from '@ui/components/TextField';

import { useAction } from '../useAction';
import { Dialog, type DialogProps } from './Dialog';

interface TextPromptDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  label: string;
  initialText: string;
  placeholder?: string;
  maxLength: number;
  isRequired?: boolean;
  /** Receives the trimmed text. The dialog stays open when it fails. */
  onSave: (text: string) => unknown;
}

export function TextPromptDialog({
  title,
  label,
  initialText,
  placeholder,
  maxLength,
  isRequired = false,
  onSave,
  onClose,
}: TextPromptDialogProps): ReactNode {
  const { t } = useTranslation();
  const save = useAction(async ({ text }: { text: string }) => {
    await onSave(text.trim());
    onClose();
  });
  const textSchema = string().trim().max(maxLength, t('common.tooLong', { maxLength }));
  const form = useFormik({
    initialValues: { text: initialText },
    validationSchema: object({
      text: isRequired ? textSchema.required(t('common.required')) : textSchema,
    }),
    onSubmit: save.run,
  });
  return (
    <Dialog title={title} isDismissable={!form.dirty} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        placeholder={placeholder}
        value={form.values.text}
        error={form.errors.text}
        returnKeyType="done"
        onChangeText={form.handleChange('text')}
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('common.save')}
        size="primary"
        isLoading={save.isPending}
        onPress={form.submitForm}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </Dialog>
  );
}
