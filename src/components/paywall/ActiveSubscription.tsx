import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSubscription } from '../../hooks/useSubscription';
import { Button } from '../Button';
import { Card } from '../Card';
import { playHaptic } from '../haptics';
import { Reveal } from '../Reveal';
import { Screen } from '../Screen';
import { ExternalLinkRow } from '../settings/ExternalLinkRow';
import { SettingsGroup } from '../settings/SettingsGroup';
import { StateView } from '../StateView';
import { TitleBar } from '../TitleBar';
import { BenefitList } from './BenefitList';

interface Props {
  /** How the learner came to have Premium: just now, or before the screen opened. */
  origin: 'purchased' | 'restored' | 'existing';
  onClose: () => void;
  onContinue: () => void;
}

export function ActiveSubscription({ origin, onClose, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const { summary = '', store } = useSubscription();
  const title = t(`paywall.active.${origin}`);
  const isNew = origin !== 'existing';

  useAnnouncement(isNew ? title : null);
  useEffect(() => {
    if (isNew) playHaptic('success');
  }, [isNew]);

  return (
    <Screen
      header={<TitleBar onClose={onClose} />}
      footer={<Button label={t('common.actions.continue')} onPress={onContinue} />}
    >
      <Reveal style={styles.confirmation}>
        <StateView icon="star" tone="warning" title={title} message={summary} />
      </Reveal>
      <SettingsGroup>
        <ExternalLinkRow
          page="storeSubscriptions"
          icon="card-outline"
          label={t('paywall.manage')}
          description={t(`paywall.manageDetail.${store}`)}
        />
      </SettingsGroup>
      <Card>
        <BenefitList />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexGrow: 1 },
});
