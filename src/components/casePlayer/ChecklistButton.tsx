import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';

interface Props {
  step: 'exam' | 'investigation' | 'management';
  selectedCount: number;
  onConfirm: () => void;
  onSkip: () => void;
}

/** Confirms a checklist. With nothing selected, it skips the step after asking. */
export function ChecklistButton({ step, selectedCount, onConfirm, onSkip }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSkipping, setIsSkipping] = useState(false);

  if (selectedCount > 0) {
    return (
      <Button label={t(`player.${step}.confirm`, { count: selectedCount })} onPress={onConfirm} />
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t(`player.${step}.skip`)}
        onPress={() => setIsSkipping(true)}
      />
      <ConfirmationSheet
        visible={isSkipping}
        title={t(`player.${step}.skipTitle`)}
        message={t('player.skipMessage')}
        confirmLabel={t('common.actions.continue')}
        onConfirm={onSkip}
        onCancel={() => setIsSkipping(false)}
      />
    </>
  );
}
