import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Paywall } from '../../hooks/usePaywall';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { useSubscription } from '../../hooks/useSubscription';
import type { LockedItem } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ExternalLink } from '../ExternalLink';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { TitleBar } from '../TitleBar';
import { BenefitList } from './BenefitList';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHeading } from './PaywallHeading';
import { ProductList } from './ProductList';

/** In a shorter window the benefits would push the products out of view, so they come second. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 780;

interface Props {
  paywall: Paywall;
  lockedItem: LockedItem | undefined;
  onClose: () => void;
}

export function PremiumOffer({ paywall, lockedItem, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { store } = useSubscription();
  const areBenefitsFirst = useScaledWindow().height >= MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const { runningAction, isOnline } = paywall;
  const outcome = paywall.outcome ?? (isOnline ? null : 'offline');

  const restoreButton = (
    <Button
      variant="text"
      label={t('paywall.restore')}
      loading={runningAction === 'restore'}
      disabled={runningAction === 'purchase'}
      onPress={paywall.restorePurchases}
    />
  );
  const footer = (
    <>
      {outcome && outcome !== 'purchased' && outcome !== 'restored' && (
        <OutcomeNotice outcome={outcome} />
      )}
      {outcome === 'pending' || outcome === 'unconfirmed' ? (
        <Button variant="secondary" label={t('paywall.leave')} onPress={onClose} />
      ) : (
        <PurchaseButton paywall={paywall} />
      )}
      <Row wrap gap="xl" style={styles.links}>
        <ExternalLink page="terms" label={t('paywall.terms')} />
        <ExternalLink page="privacy" label={t('paywall.privacy')} />
      </Row>
    </>
  );

  return (
    <Screen header={<TitleBar onClose={onClose} actions={restoreButton} />} footer={footer}>
      <PaywallHeading lockedItem={lockedItem} />
      {areBenefitsFirst && <BenefitList />}
      <ProductList paywall={paywall} />
      {paywall.selectedProduct && (
        <AppText variant="caption" color="textMuted" centered>
          {t(`paywall.renewal.${store}`)}
        </AppText>
      )}
      {!areBenefitsFirst && <BenefitList />}
    </Screen>
  );
}

function PurchaseButton({ paywall }: Pick<Props, 'paywall'>): ReactElement {
  const { t } = useTranslation();
  const { products, selectedProduct, runningAction, outcome } = paywall;

  // The learner has paid, so the main action must not read as a second payment.
  if (outcome === 'refused') {
    return <Button label={t('paywall.restoreRefused')} onPress={paywall.restorePurchases} />;
  }
  if (!selectedProduct) {
    return (
      <Button
        label={t(products ? 'common.actions.retry' : 'paywall.loading')}
        disabled={!products}
        onPress={paywall.loadProducts}
      />
    );
  }
  const { id, period, displayPrice } = selectedProduct;
  return (
    <Button
      label={t(`paywall.plans.${period}.action`, { price: displayPrice })}
      loading={runningAction === 'purchase'}
      disabled={runningAction === 'restore'}
      onPress={() => paywall.purchaseProduct(id)}
    />
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already include the footer's vertical spacing.
  links: { justifyContent: 'center', rowGap: 0, marginVertical: -spacing.sm },
});
