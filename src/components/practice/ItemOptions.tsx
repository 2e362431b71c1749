import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getOptionOutcome, getShuffledOptions } from '../../domain/practice/feedback';
import type { OptionOutcome } from '../../domain/practice/feedback';
import type { PracticeItem } from '../../domain/practice/items';
import { getOptionLetter } from '../ChoiceMarker';
import { ChoiceRow, type ChoiceVerdict } from '../ChoiceRow';

const verdictsByOutcome: Record<OptionOutcome, ChoiceVerdict> = {
  correct: 'correct',
  expected: 'correct',
  wrong: 'wrong',
  missed: 'missed',
  distractor: 'dimmed',
};

interface Props {
  item: PracticeItem;
  runId: string;
  /** Authored indexes. */
  chosenIndexes: readonly number[];
  /** Omit to reveal the outcome of each option. */
  onSelect?: (authoredIndex: number) => void;
}

export function ItemOptions({ item, runId, chosenIndexes, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role={item.multi ? 'group' : 'radiogroup'} style={styles.options}>
      {getShuffledOptions(item, runId).map(({ authoredIndex, label }, displayIndex) => {
        const outcome = onSelect ? undefined : getOptionOutcome(item, chosenIndexes, authoredIndex);
        return (
          <ChoiceRow
            key={authoredIndex}
            role={item.multi ? 'checkbox' : 'radio'}
            label={label}
            letter={getOptionLetter(displayIndex)}
            checked={chosenIndexes.includes(authoredIndex)}
            verdict={outcome && verdictsByOutcome[outcome]}
            trailingLabel={
              outcome && outcome !== 'distractor' ? t(`practice.options.${outcome}`) : undefined
            }
            onPress={onSelect && (() => onSelect(authoredIndex))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
