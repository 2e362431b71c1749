import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { specialtyIcons } from '../../constants/specialties';
import type { SheetItem } from '../../domain/sheets';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { useSheetNote } from '../../hooks/useSheetNote';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { LockIcon } from '../LockIcon';
import { Row } from '../Row';

interface Props {
  sheet: SheetItem;
  showsSpecialty: boolean;
}

export const SheetRow = memo(function SheetRow({ sheet, showsSpecialty }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { bookmarked, note } = useSheetNote(sheet.id);

  return (
    <ListRow
      {...specialtyIcons[sheet.specialty]}
      title={sheet.title}
      subtitle={showsSpecialty ? t(`common.specialties.${sheet.specialty}`) : undefined}
      onPress={() => openSheet(sheet)}
      trailing={
        <Row>
          {note !== '' && (
            <Icon name="create-outline" size={16} color="textMuted" label={t('sheets.hasNote')} />
          )}
          {bookmarked && (
            <Icon name="bookmark" size={16} color="brand" label={t('sheets.bookmarked')} />
          )}
          {sheet.locked ? (
            <LockIcon />
          ) : (
            <Icon name="chevron-forward" size={18} color="textMuted" />
          )}
        </Row>
      }
    />
  );
});
