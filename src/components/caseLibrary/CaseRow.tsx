import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { specialtyIcons } from '../../constants/specialties';
import { breakpoints, fontScaleLimits, getScoreTone } from '../../constants/theme';
import type { CaseEntry } from '../../domain/caseLibrary';
import { MAX_TOTAL_SCORE } from '../../domain/cases/scoring';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { LockIcon } from '../LockIcon';
import { ProgressRing } from '../ProgressRing';
import { Row } from '../Row';
import { DifficultyMeter } from './DifficultyMeter';

interface Props {
  entry: CaseEntry;
  onPress: () => void;
}

export function CaseRow({ entry, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { summary, status, completedAttempt } = entry;
  const { title, patientSummary, specialty, difficulty, locked } = summary;
  const isBadgeTrailing = useScaledWindow().width >= breakpoints.sideBySideWidth;

  const badge = !locked && status !== 'done' && (
    <Badge tone={status === 'new' ? 'info' : 'brand'} label={t(`caseLibrary.statuses.${status}`)} />
  );

  function renderTrailing(): ReactNode {
    if (locked) return <LockIcon />;
    if (status === 'done') return <LatestScore score={completedAttempt?.totalScore ?? 0} />;
    return isBadgeTrailing && badge;
  }

  return (
    <ListRow
      {...specialtyIcons[specialty]}
      title={title}
      subtitle={`${patientSummary} · ${t(`common.specialties.${specialty}`)}`}
      trailing={renderTrailing()}
      onPress={onPress}
    >
      <Row wrap spaceBetween>
        <DifficultyMeter difficulty={difficulty} />
        {!isBadgeTrailing && badge}
      </Row>
    </ListRow>
  );
}

function LatestScore({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const ratio = score / MAX_TOTAL_SCORE;
  return (
    <ProgressRing
      progress={ratio}
      tone={getScoreTone(ratio)}
      label={t('caseLibrary.score', { score })}
    >
      <AppText variant="badge" tabular maxFontSizeMultiplier={fontScaleLimits.fixedArea}>
        {score}
      </AppText>
    </ProgressRing>
  );
}
