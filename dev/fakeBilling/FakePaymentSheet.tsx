import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { centeredColumn, radii, spacing, themes } from '../../src/constants/theme';
import type { FakeStoreClient, PaymentChoice } from './fakeStoreClient';

const APPROVAL_DELAY_SECONDS = 10;

interface PaymentRequest {
  productId: string;
  onChoice: (choice: PaymentChoice) => void;
}

const usePaymentRequest = create<{ request?: PaymentRequest }>(() => ({}));

/** Makes `storeClient` take the result of each payment from FakePaymentSheet. */
export function connectPaymentSheet(storeClient: FakeStoreClient): void {
  // A reload cancels the timer of a pending purchase.
  void storeClient.approvePendingPurchases();
  storeClient.choosePayment = async (productId) => {
    const choice = await new Promise<PaymentChoice>((onChoice) =>
      usePaymentRequest.setState({ request: { productId, onChoice } }),
    );
    usePaymentRequest.setState({ request: undefined });
    if (choice === 'pending') {
      setTimeout(() => storeClient.approvePendingPurchases(), APPROVAL_DELAY_SECONDS * 1_000);
    }
    return choice;
  };
}

export function FakePaymentSheet(): ReactElement | null {
  const { request } = usePaymentRequest();
  if (!request) return null;

  const { productId, onChoice } = request;
  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => onChoice('cancellation')}>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <AppText role="heading" variant="title">
            Test store
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            Nothing is charged. Choose how the purchase of {productId} ends.
          </AppText>
          <Button label="Succeed" onPress={() => onChoice('success')} />
          <Button
            variant="secondary"
            label={`Stay pending for ${APPROVAL_DELAY_SECONDS} seconds`}
            onPress={() => onChoice('pending')}
          />
          <Button variant="secondary" label="Fail" onPress={() => onChoice('failure')} />
          <Button variant="secondary" label="Cancel" onPress={() => onChoice('cancellation')} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: themes.dark.colors.backdrop },
  panel: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: themes.dark.colors.surface,
  },
  message: { marginBottom: spacing.sm },
});
