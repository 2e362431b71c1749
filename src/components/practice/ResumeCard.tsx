import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { finishRun, type PracticeRun } from '../../domain/practice/run';
import { usePracticeRun } from '../../hooks/usePracticeRun';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

interface Props {
  run: PracticeRun;
}

export function ResumeCard({ run }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRun } = useRunLauncher();
  const { mode, id, answers, itemIds } = run;
  const { updateRun } = usePracticeRun(mode, id);
  const label = t(`practice.${mode}.inProgress`);

  function endRun(): void {
    updateRun(finishRun);
    navigation.navigate('PracticeResults', { mode, runId: id });
  }

  return (
    <Card prominent tone="brand" style={styles.card}>
      <View style={styles.titles}>
        <AppText role="heading" variant="label" color="brand">
          {label}
        </AppText>
        <AppText variant="title">
          {t('practice.answered', { count: answers.length, total: itemIds.length })}
        </AppText>
      </View>
      <ProgressBar progress={answers.length / itemIds.length} label={label} />
      <Row wrap>
        <Button
          variant="text"
          label={t('practice.endNow')}
          onPress={endRun}
          style={styles.button}
        />
        <Button
          label={t('practice.resume')}
          trailingIcon="arrow-forward"
          onPress={() => openRun(run)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  button: { flexGrow: 1 },
  titles: { gap: spacing.xs },
});
