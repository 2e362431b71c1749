import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { OptionSelection } from '../../hooks/useOptionSelection';
import { getOptionLetter } from '../ChoiceMarker';
import { ChoiceRow } from '../ChoiceRow';

interface Props {
  selection: OptionSelection;
  showsCost?: boolean;
  showsLetters?: boolean;
}

export function OptionList({ selection, showsCost, showsLetters }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role={selection.isSingle ? 'radiogroup' : 'group'} style={styles.list}>
      {selection.options.map(({ id, label, costWeight }, index) => (
        <ChoiceRow
          key={id}
          role={selection.isSingle ? 'radio' : 'checkbox'}
          label={label}
          letter={showsLetters ? getOptionLetter(index) : undefined}
          trailingLabel={showsCost ? t('player.investigation.cost', { cost: costWeight }) : ''}
          checked={selection.selectedIds.includes(id)}
          onPress={() => selection.toggleOption(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
