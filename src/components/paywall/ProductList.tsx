import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getYearlySavingRatio } from '../../domain/subscriptions';
import { useFormatters } from '../../hooks/useFormatters';
import type { Paywall } from '../../hooks/usePaywall';
import { useSubscription } from '../../hooks/useSubscription';
import { AppText } from '../AppText';
import { ChoiceRow } from '../ChoiceRow';
import { ListRow } from '../ListRow';
import { Skeleton } from '../Skeleton';

interface Props {
  paywall: Paywall;
}

export function ProductList({ paywall }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { store } = useSubscription();
  const { products, selectedProduct, selectProduct, runningAction, isOnline } = paywall;

  if (!products) return <Skeleton rowCount={2} />;
  if (products.length === 0) {
    return (
      <ListRow
        icon="pricetags-outline"
        tone="warning"
        title={t('paywall.unavailable.title')}
        subtitle={t(`paywall.unavailable.${isOnline ? store : 'offline'}`)}
      />
    );
  }

  const savingRatio = getYearlySavingRatio(products);
  return (
    <View role="radiogroup" style={styles.list}>
      {products.map(({ id, period, displayPrice }) => (
        <ChoiceRow
          key={id}
          role="radio"
          label={t(`paywall.plans.${period}.title`)}
          description={t(`paywall.plans.${period}.detail`)}
          checked={id === selectedProduct?.id}
          onPress={runningAction ? undefined : () => selectProduct(id)}
          trailing={
            <View style={styles.price}>
              <AppText variant="heading" tabular>
                {displayPrice}
              </AppText>
              {period === 'yearly' && savingRatio > 0 && (
                <AppText variant="badge" color="success">
                  {t('paywall.saving', { percent: formatPercent(savingRatio) })}
                </AppText>
              )}
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  price: { alignItems: 'flex-end' },
});
