import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { fontScaleLimits } from '../../constants/theme';
import { getInvestigationCost } from '../../domain/cases/scoring';
import type { CaseDetail } from '../../schemas/api';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

interface Props {
  clinicalCase: CaseDetail;
  optionIds: ReadonlySet<string>;
}

export function BudgetMeter({ clinicalCase, optionIds }: Props): ReactElement {
  const { t } = useTranslation();
  const cost = getInvestigationCost(clinicalCase, optionIds);
  const budget = clinicalCase.costBudget;
  const isOverBudget = cost > budget;
  const label = t(`player.investigation.${isOverBudget ? 'overBudget' : 'budget'}`);
  const color = isOverBudget ? 'danger' : 'textSecondary';
  return (
    <Row gap="md">
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
        style={styles.label}
      >
        {label}
      </AppText>
      <ProgressBar
        label={label}
        progress={Math.min(1, cost / Math.max(1, budget))}
        tone={isOverBudget ? 'danger' : 'brand'}
        style={styles.bar}
      />
      <AppText
        tabular
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
      >
        {t('player.investigation.budgetUsed', { cost, budget })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  bar: { flex: 1 },
});
