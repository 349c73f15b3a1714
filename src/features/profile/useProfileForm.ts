import { useFormik, type FormikHelpers } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { DISPLAY_NAME_LIMITS, parseDisplayName } from '@core/profile/displayName';
import type { Profile, UnitSystem } from '@core/profile/types';
import { getWeightLimits, isValidWeight, parseWeightKg } from '@core/profile/weight';
import { useAccount } from '@features/common/appContext';
import { useAction } from '@features/common/useAction';
import { useFormatter } from '@features/common/useFormatter';

/** A null text is unedited: its field follows the profile and is not saved. */
interface ProfileDraft {
  nameText: string | null;
  weightText: string | null;
  /** The units in which `weightText` was typed. */
  weightUnits: UnitSystem;
}

interface FieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export interface ProfileForm {
  nameField: FieldProps;
  weightField: FieldProps;
  hasEdits: boolean;
  isSaving: boolean;
  submitForm: () => Promise<void>;
}

// Formik passes an empty text to the schema as undefined.
const DRAFT_SCHEMA = object({
  nameText: string()
    .nullable()
    .test((text = '') => text === null || parseDisplayName(text) !== null),
  weightText: string()
    .nullable()
    .test(
      (text = '', { parent }) =>
        text === null || isValidWeight(parseWeightKg(text, parent.weightUnits)),
    ),
});

export function useProfileForm(profile: Profile, onSaved?: () => void): ProfileForm {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { profileStore } = useAccount();

  async function saveDraft(
    { nameText, weightText, weightUnits }: ProfileDraft,
    { resetForm }: FormikHelpers<ProfileDraft>,
  ): Promise<void> {
    await profileStore.getState().updateProfile({
      displayName: parseDisplayName(nameText ?? '') ?? undefined,
      weightKg: weightText === null ? undefined : parseWeightKg(weightText, weightUnits),
    });
    resetForm();
    onSaved?.();
  }

  const save = useAction(saveDraft);
  const form = useFormik<ProfileDraft>({
    initialValues: {
      nameText: profile.displayName === null ? '' : null,
      weightText: null,
      weightUnits: profile.units,
    },
    validationSchema: DRAFT_SCHEMA,
    onSubmit: save.run,
  });
  const { nameText, weightText, weightUnits } = form.values;

  function formatWeightText(): string {
    const weightKg =
      weightText === null ? profile.weightKg : parseWeightKg(weightText, weightUnits);
    if (weightText !== null && (weightUnits === profile.units || Number.isNaN(weightKg))) {
      return weightText;
    }
    return weightKg === null ? '' : formatter.formatWeight(weightKg).value;
  }

  function getValidationProps(
    name: keyof ProfileDraft,
    message: string,
  ): Pick<FieldProps, 'error' | 'onBlur'> {
    return {
      error: form.touched[name] && form.errors[name] ? message : undefined,
      onBlur: () => form.setFieldTouched(name),
    };
  }

  const weightLimits = { ...getWeightLimits(profile.units), unit: formatter.units.weight.symbol };
  return {
    nameField: {
      value: nameText ?? profile.displayName ?? '',
      onChangeText: form.handleChange('nameText'),
      ...getValidationProps('nameText', t('profile.nameError', DISPLAY_NAME_LIMITS)),
    },
    weightField: {
      value: formatWeightText(),
      onChangeText: (text) =>
        form.setValues({ nameText, weightText: text, weightUnits: profile.units }),
      ...getValidationProps('weightText', t('profile.weightError', weightLimits)),
    },
    hasEdits: nameText !== null || weightText !== null,
    isSaving: save.isPending,
    submitForm: form.submitForm,
  };
}
