import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createDiagnosisSearch } from '../../domain/cases/diagnosisSearch';
import type { CaseDetail } from '../../schemas/api';
import { AlertText } from '../AlertText';
import { ChoiceRow } from '../ChoiceRow';
import { SearchField } from '../SearchField';

interface Props {
  clinicalCase: CaseDetail;
  rowRole: 'radio' | 'checkbox';
  selectedIds: string[];
  /** Disables the diagnoses that are not selected. */
  isFull?: boolean;
  onPress: (diagnosisId: string) => void;
}

export function DiagnosisPicker({
  clinicalCase,
  rowRole,
  selectedIds,
  isFull,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchDiagnoses = useMemo(() => createDiagnosisSearch(clinicalCase), [clinicalCase]);
  const diagnoses = searchDiagnoses(query);

  function pickDiagnosis(diagnosisId: string): void {
    setQuery('');
    onPress(diagnosisId);
  }

  return (
    <View style={styles.picker}>
      <SearchField label={t('player.diagnosis.search')} value={query} onChangeText={setQuery} />
      {diagnoses.map(({ id, label }) => {
        const isDisabled = isFull && !selectedIds.includes(id);
        return (
          <ChoiceRow
            key={id}
            role={rowRole}
            label={label}
            checked={selectedIds.includes(id)}
            verdict={isDisabled ? 'dimmed' : undefined}
            onPress={isDisabled ? undefined : () => pickDiagnosis(id)}
          />
        );
      })}
      {diagnoses.length === 0 && (
        <AlertText color="textSecondary" centered style={styles.noResult} variant="body">
          {t('player.diagnosis.noResult')}
        </AlertText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  noResult: { padding: spacing.lg },
});
