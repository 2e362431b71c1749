import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { moduleIcons } from '../constants/icons';
import { sizes, spacing } from '../constants/theme';
import { useContentList } from '../hooks/useContentList';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { LockIcon } from './LockIcon';
import { Touchable } from './Touchable';

interface Props {
  sheetId: string | null;
  /** `row` is a card of its own; `inline` is a text link inside an explanation card. */
  variant?: 'row' | 'inline';
}

/** Opens a sheet, or the paywall if it is locked. Renders nothing for an unknown `sheetId`. */
export function RelatedSheetLink({ sheetId, variant = 'row' }: Props): ReactElement | null {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const sheet = useContentList('sheets').items.find(({ id }) => id === sheetId);

  if (!sheet) return null;
  const lockIcon = sheet.locked ? <LockIcon /> : undefined;

  if (variant === 'row') {
    return (
      <ListRow
        {...moduleIcons.sheets}
        title={sheet.title}
        subtitle={t('common.revisionSheet')}
        trailing={lockIcon}
        onPress={() => openSheet(sheet)}
      />
    );
  }
  return (
    <Touchable onPress={() => openSheet(sheet)} style={styles.link}>
      <Icon name="reader-outline" size={16} color="brand" />
      <AppText variant="bodyStrong" color="brand" style={styles.label}>
        {t('common.sheetLink', { title: sheet.title })}
      </AppText>
      {lockIcon}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
