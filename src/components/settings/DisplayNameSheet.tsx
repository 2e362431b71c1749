import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useApiForm } from '../../hooks/useApiForm';
import { displayNameFormSchema } from '../../schemas/accountForms';
import { FormField } from '../account/FormField';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

interface Props {
  displayName: string | null;
  onClose: () => void;
}

export function DisplayNameSheet({ displayName, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { changeProfile } = useAccount();
  const form = useApiForm({
    schema: displayNameFormSchema,
    defaultValues: { displayName: displayName ?? '' },
    onSubmit: async (changes) => {
      changeProfile(changes);
      onClose();
    },
  });

  return (
    <BottomSheet
      visible
      title={t('settings.nameTitle')}
      onClose={onClose}
      footer={
        <Button label={t('settings.save')} loading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <FormField form={form} name="displayName" kind="displayName" />
    </BottomSheet>
  );
}
