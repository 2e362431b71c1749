import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TonedIcon } from '../../constants/icons';
import type { BillingOutcome } from '../../domain/subscriptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppServices } from '../../hooks/useAppServices';
import { Notice } from '../Notice';

type UnsuccessfulOutcome = Exclude<BillingOutcome, 'purchased' | 'restored'>;

const outcomeIcons: Record<UnsuccessfulOutcome, TonedIcon> = {
  pending: { icon: 'time', tone: 'info' },
  unconfirmed: { icon: 'time', tone: 'info' },
  cancelled: { icon: 'information-circle', tone: 'info' },
  nothingToRestore: { icon: 'information-circle', tone: 'info' },
  offline: { icon: 'cloud-offline', tone: 'warning' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  purchaseFailed: { icon: 'alert-circle', tone: 'danger' },
  restoreFailed: { icon: 'alert-circle', tone: 'danger' },
};

interface Props {
  outcome: UnsuccessfulOutcome;
}

export function OutcomeNotice({ outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useAppServices();
  const { icon, tone } = outcomeIcons[outcome];
  const message = t(`paywall.outcomes.${outcome}`, { email: supportEmail });
  // Notice announces the danger tone by itself.
  useAnnouncement(tone === 'danger' ? null : message);

  return <Notice icon={icon} tone={tone} message={message} />;
}
