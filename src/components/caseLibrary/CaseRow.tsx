import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { specialtyIcons } from '../../constants/specialties';
import { getScoreTone } from '../../constants/theme';
import type { CaseEntry } from '../../domain/caseLibrary';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { LockIcon } from '../LockIcon';
import { ProgressRing } from '../ProgressRing';
import { DifficultyMeter } from './DifficultyMeter';

interface Props {
  entry: CaseEntry;
  onPress: () => void;
}

export function CaseRow({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, patientSummary, specialty, difficulty } = entry.summary;
  return (
    <ListRow
      {...specialtyIcons[specialty]}
      title={title}
      subtitle={`${patientSummary} · ${t(`common.specialties.${specialty}`)}`}
      trailing={<CaseStatusIndicator {...entry} />}
      onPress={onPress}
    >
      <DifficultyMeter difficulty={difficulty} />
    </ListRow>
  );
}

function CaseStatusIndicator({ summary, status, completedAttempt }: CaseEntry): ReactElement {
  const { t } = useTranslation();

  if (summary.locked) return <LockIcon />;
  if (!completedAttempt) {
    return (
      <Badge
        tone={status === 'new' ? 'info' : 'brand'}
        label={t(`caseLibrary.statuses.${status}`)}
      />
    );
  }
  const score = completedAttempt.totalScore ?? 0;
  return (
    <ProgressRing
      progress={score / 100}
      tone={getScoreTone(score / 100)}
      label={t('caseLibrary.score', { score })}
    >
      <AppText variant="badge" tabular maxFontSizeMultiplier={1.3}>
        {score}
      </AppText>
    </ProgressRing>
  );
}
