import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { findDiagnosis } from '../../domain/cases/evidence';
import { filterChosen, getNode, type AttemptState, type MainStep } from '../../domain/cases/flow';
import { sortByLabel } from '../../domain/cases/optionOrder';
import { getTranscript } from '../../domain/cases/transcript';
import type { CaseOption } from '../../schemas/api';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { describePatient } from './describePatient';
import { FindingCard } from './FindingCard';
import { VitalSignsCard } from './VitalSignsCard';

interface Props {
  state: AttemptState;
}

/** All that the learner has found so far. */
export function PatientRecord({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const { clinicalCase, attempt, chosenIds, events } = state;
  const finalDiagnosis = findDiagnosis(clinicalCase, attempt.finalDiagnosisId);

  const transcript = getTranscript(clinicalCase, attempt.actions);
  const historyReplies = [...new Set(transcript.flatMap(({ replies }) => replies))];

  function getChosenOptions(step: MainStep): CaseOption[] {
    const chosenOptions = filterChosen(getNode(clinicalCase, step).options, chosenIds);
    return sortByLabel(chosenOptions, clinicalCase.language);
  }

  return (
    <>
      <Section title={t('player.record.onArrival')}>
        <RecordEntry label={describePatient(clinicalCase)} text={clinicalCase.summary} />
        <VitalSignsCard clinicalCase={clinicalCase} />
      </Section>
      {chosenIds.size === 0 && <Notice tone="info" message={t('player.record.empty')} />}
      <Section title={t('player.steps.history')}>
        {historyReplies.length > 0 && (
          <Card style={styles.entries}>
            {historyReplies.map(({ id, label, reply }) => (
              <RecordEntry key={id} label={label} text={reply} />
            ))}
          </Card>
        )}
      </Section>
      {(['exam', 'investigation'] as const).map((step) => (
        <Section key={step} title={t(`player.steps.${step}`)}>
          {getChosenOptions(step).map((option) => (
            <FindingCard key={option.id} clinicalCase={clinicalCase} option={option} />
          ))}
        </Section>
      ))}
      <Section title={t('player.record.events')}>
        {events.map((event) => (
          <Card key={event.id} style={styles.entries}>
            <RecordEntry label={event.title} text={event.prompt} />
            {filterChosen(event.options, chosenIds).map((decision) => (
              <RecordEntry key={decision.id} label={decision.label} text={decision.reply} />
            ))}
          </Card>
        ))}
      </Section>
      <Section title={t('player.steps.diagnosis')}>
        {finalDiagnosis && (
          <Card>
            <AppText variant="bodyStrong">{finalDiagnosis.label}</AppText>
          </Card>
        )}
      </Section>
    </>
  );
}

function RecordEntry({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.md },
});
