import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { specialtyIcons } from '../../constants/specialties';
import { spacing } from '../../constants/theme';
import type { SheetItem } from '../../domain/sheets';
import { AppText } from '../AppText';

interface Props {
  sheet: SheetItem;
}

export function SheetTitle({ sheet }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.titles}>
      <AppText variant="label" color={specialtyIcons[sheet.specialty].tone}>
        {t(`common.specialties.${sheet.specialty}`)}
      </AppText>
      <AppText role="heading" variant="display">
        {sheet.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
