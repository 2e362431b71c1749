import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { ActiveSubscription } from '../components/paywall/ActiveSubscription';
import { PremiumOffer } from '../components/paywall/PremiumOffer';
import { usePaywall } from '../hooks/usePaywall';
import { usePremiumAccess } from '../hooks/usePremiumAccess';
import { openUnlockedItem } from '../navigation/openUnlockedItem';
import type { ScreenProps } from '../navigation/types';

const CONFIRMATION_DURATION_MS = 1_500;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const paywall = usePaywall();
  const { hasPremium } = usePremiumAccess();
  const [hadPremium] = useState(hasPremium);
  const lockedItem = route.params?.lockedItem;
  // An action runs until the unlocked content has been downloaded.
  const isUnlocked = hasPremium && !paywall.runningAction;

  useFocusEffect(
    useCallback(() => {
      if (!isUnlocked || !lockedItem) return undefined;
      const openItem = (): void => openUnlockedItem(navigation, lockedItem);
      const timer = setTimeout(openItem, CONFIRMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }, [isUnlocked, lockedItem, navigation]),
  );

  if (!isUnlocked) {
    return <PremiumOffer paywall={paywall} lockedItem={lockedItem} onClose={navigation.goBack} />;
  }
  const newOrigin = paywall.outcome === 'restored' ? 'restored' : 'purchased';
  return (
    <ActiveSubscription
      origin={hadPremium ? 'existing' : newOrigin}
      onClose={navigation.goBack}
      onContinue={() => openUnlockedItem(navigation, lockedItem)}
    />
  );
}
