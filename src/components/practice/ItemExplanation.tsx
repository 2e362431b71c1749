import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PracticeItem } from '../../domain/practice/items';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { RelatedSheetLink } from '../RelatedSheetLink';
import { Row } from '../Row';

interface Props {
  item: PracticeItem;
}

export function ItemExplanation({ item }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {item.mustNotMiss && (
        <Row>
          <Badge tone="danger" icon="warning" label={t('common.mustNotMiss')} />
        </Row>
      )}
      <AppText color="textSecondary">{item.explanation}</AppText>
      <RelatedSheetLink variant="inline" sheetId={item.relatedSheetId} />
    </>
  );
}
