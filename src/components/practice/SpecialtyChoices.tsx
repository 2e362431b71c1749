import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '../../constants/icons';
import { specialties, specialtyIcons } from '../../constants/specialties';
import { spacing } from '../../constants/theme';
import { filterBySpecialty } from '../../domain/practice/items';
import { getAccuracy } from '../../domain/progress/answerStatistics';
import { useFormatters } from '../../hooks/useFormatters';
import type { PracticeModule } from '../../hooks/usePracticeModule';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import type { Specialty } from '../../schemas/api';
import { ChoiceRow } from '../ChoiceRow';
import { IconTile } from '../IconTile';
import { LockIcon } from '../LockIcon';

const allSpecialtiesIcon: TonedIcon = { icon: 'shuffle', tone: 'brand' };

interface Props {
  quiz: PracticeModule;
  /** Null stands for all specialties. */
  value: Specialty | null;
  onChange: (specialty: Specialty | null) => void;
}

export function SpecialtyChoices({
  quiz: { bank, answers },
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isNarrow } = useScaledWindow();
  const choices = useMemo(
    () =>
      [null, ...specialties].map((specialty) => ({
        specialty,
        unlockedCount: filterBySpecialty(bank.itemsById.values(), specialty).length,
        lockedCount: filterBySpecialty(bank.lockedItems, specialty).length,
        accuracy: getAccuracy(filterBySpecialty(answers, specialty)),
      })),
    [bank, answers],
  );

  return (
    <View role="radiogroup" aria-label={t('practice.quiz.specialty')} style={styles.choices}>
      {choices.map(({ specialty, unlockedCount, lockedCount, accuracy }) => {
        if (unlockedCount + lockedCount === 0) return null;
        const details: string[] = [
          t('practice.quiz.questionCount', { count: unlockedCount || lockedCount }),
        ];
        if (accuracy.answerCount > 0) {
          details.push(t('practice.percentCorrect', { percent: formatPercent(accuracy.ratio) }));
        }
        const tonedIcon = specialty ? specialtyIcons[specialty] : allSpecialtiesIcon;
        return (
          <ChoiceRow
            key={String(specialty)}
            role="radio"
            label={
              specialty ? t(`common.specialties.${specialty}`) : t('practice.quiz.allSpecialties')
            }
            description={details.join(' · ')}
            checked={specialty === value}
            trailing={
              unlockedCount === 0 ? (
                <LockIcon />
              ) : (
                !isNarrow && <IconTile {...tonedIcon} size={36} />
              )
            }
            onPress={() => onChange(specialty)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
