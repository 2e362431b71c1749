import type { TFunction } from 'i18next';

import type { IconName, TonedIcon } from '../../constants/icons';
import type { Remark } from '../../domain/cases/remarks';
import type { Strength } from '../../domain/cases/strengths';

const MAX_LISTED_LABELS = 4;

interface FeedbackText {
  title: string;
  subtitle: string;
}

export const remarkIcons: Record<Remark['type'], TonedIcon> = {
  harmfulAction: { icon: 'warning', tone: 'danger' },
  unsafeDisposition: { icon: 'navigate', tone: 'danger' },
  mustNotMissOmitted: { icon: 'alert-circle', tone: 'danger' },
  findingNotSought: { icon: 'search', tone: 'warning' },
  hypothesisRetained: { icon: 'bulb', tone: 'warning' },
  overBudget: { icon: 'flask', tone: 'warning' },
  betterDisposition: { icon: 'navigate', tone: 'warning' },
  keyItemsMissed: { icon: 'chatbubbles', tone: 'warning' },
};

export const strengthIcons: Record<Strength['type'], IconName> = {
  hypothesisRevised: 'bulb',
  mustNotMissCovered: 'shield-checkmark',
  completeHistory: 'chatbubbles',
  targetedTests: 'flask',
  acceptedDisposition: 'navigate',
  targetedExam: 'body',
  usefulChoices: 'checkmark-done',
};

/** Labels may hold commas, so a middle dot separates them. */
function joinLabels(items: { label: string }[]): string {
  const labels = items.slice(0, MAX_LISTED_LABELS).map(({ label }) => label);
  const hiddenCount = items.length - labels.length;
  return (hiddenCount > 0 ? [...labels, `+${hiddenCount}`] : labels).join(' · ');
}

export function describeRemark(remark: Remark, t: TFunction): FeedbackText {
  switch (remark.type) {
    case 'harmfulAction': {
      const { option, otherOptions } = remark;
      const others = t('debrief.remarks.otherHarmfulActions', { labels: joinLabels(otherOptions) });
      return {
        title: t('debrief.remarks.harmfulAction', { label: option.label }),
        subtitle: otherOptions.length > 0 ? `${option.explanation}\n${others}` : option.explanation,
      };
    }
    case 'unsafeDisposition':
    case 'betterDisposition':
      return {
        title: t(`debrief.remarks.${remark.type}`, { label: remark.option.label }),
        subtitle: remark.option.explanation,
      };
    case 'mustNotMissOmitted':
      return {
        title: t('debrief.remarks.mustNotMissOmitted', { label: remark.diagnosis.label }),
        subtitle: remark.finding
          ? t('debrief.remarks.mustNotMissClue', { finding: remark.finding.text })
          : remark.diagnosis.rationale,
      };
    case 'findingNotSought':
    case 'hypothesisRetained':
      return {
        title: t(`debrief.remarks.${remark.type}`),
        subtitle: t(`debrief.remarks.${remark.type}Detail`, {
          label: remark.diagnosis.label,
          finding: remark.finding.text,
        }),
      };
    case 'overBudget':
      return {
        title: t('debrief.remarks.overBudget', { cost: remark.cost, budget: remark.budget }),
        subtitle: t('debrief.remarks.overBudgetDetail', {
          labels: joinLabels(remark.uselessTests),
        }),
      };
    case 'keyItemsMissed':
      return {
        title: t('debrief.remarks.keyItemsMissed', { count: remark.options.length }),
        subtitle: joinLabels(remark.options),
      };
  }
}

export function describeStrength(strength: Strength, t: TFunction): FeedbackText {
  const title = t(`debrief.strengths.${strength.type}`);
  switch (strength.type) {
    case 'hypothesisRevised': {
      const { label } = strength.diagnosis;
      return { title, subtitle: t('debrief.strengths.hypothesisRevisedDetail', { label }) };
    }
    case 'mustNotMissCovered':
      return { title, subtitle: joinLabels(strength.diagnoses) };
    case 'usefulChoices':
      return { title, subtitle: joinLabels(strength.options) };
    case 'targetedTests': {
      const { cost, budget } = strength;
      return { title, subtitle: t('debrief.strengths.targetedTestsDetail', { cost, budget }) };
    }
    case 'acceptedDisposition':
      return { title, subtitle: strength.option.explanation };
    case 'completeHistory':
    case 'targetedExam':
      return { title, subtitle: t(`debrief.strengths.${strength.type}Detail`) };
  }
}
