import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useContentList } from '../../hooks/useContentList';
import type { LockedItem } from '../../navigation/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Row } from '../Row';

interface Props {
  lockedItem: LockedItem | undefined;
}

export function PaywallHeading({ lockedItem }: Props): ReactElement {
  const { t } = useTranslation();
  const { items } = useContentList(lockedItem?.kind === 'sheet' ? 'sheets' : 'cases');
  const lockedId = lockedItem && 'id' in lockedItem ? lockedItem.id : undefined;
  const title = items.find(({ id }) => id === lockedId)?.title;

  return (
    <View style={styles.heading}>
      <Row>
        <Badge tone="warning" icon="star" label={t('common.premium')} />
      </Row>
      <AppText role="heading" variant="display">
        {t(`paywall.titles.${lockedItem?.kind ?? 'case'}`)}
      </AppText>
      <AppText color="textSecondary">
        {title ? t('paywall.itemIntroduction', { title }) : t('paywall.introduction')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginBottom: spacing.xs },
});
