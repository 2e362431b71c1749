import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { sheetSectionNames, type SheetSectionName } from '../../domain/sheets';
import { createThemedStyles } from '../../hooks/useTheme';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';

interface Props extends Pick<ViewProps, 'onLayout'> {
  activeSection: SheetSectionName;
  onSelect: (name: SheetSectionName) => void;
}

/** One chip per section. The bar scrolls to the half that contains the active chip. */
export function SectionJumpBar({ activeSection, onSelect, onLayout }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const animated = !useReducedMotion();
  const barRef = useRef<ScrollView>(null);
  const isInSecondHalf = sheetSectionNames.indexOf(activeSection) >= sheetSectionNames.length / 2;

  useEffect(() => {
    if (isInSecondHalf) barRef.current?.scrollToEnd({ animated });
    else barRef.current?.scrollTo({ x: 0, animated });
  }, [animated, isInSecondHalf]);

  return (
    <View style={styles.bar} onLayout={onLayout}>
      <ChipBar ref={barRef}>
        {sheetSectionNames.map((name) => (
          <Chip
            key={name}
            label={t(`sheets.sections.${name}`)}
            selected={name === activeSection}
            onPress={() => onSelect(name)}
          />
        ))}
      </ChipBar>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
}));
