import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { useAppServices } from '../hooks/useAppServices';
import { useFormatters } from '../hooks/useFormatters';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { Button } from './Button';

const MAX_SUBJECT_TITLE_LENGTH = 80;

interface Props {
  item: { id: string; sourceCitation: string; reviewedAt: string | null };
  /** Names the item in the report's subject: its title, stem or text. */
  title: string;
}

/** The source and review status of a content item, with a mail link to report an error. */
export function ProvenanceFooter({ item, title }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { supportEmail } = useAppServices();
  const [hasMailFailed, setHasMailFailed] = useState(false);

  function openReportMail(): void {
    const shortTitle = [...title.replace(/\s+/g, ' ')].slice(0, MAX_SUBJECT_TITLE_LENGTH).join('');
    const subject = encodeURIComponent(t('common.provenance.mailSubject', { title: shortTitle }));
    const body = encodeURIComponent(t('common.provenance.mailBody', { id: item.id }));
    Linking.openURL(`mailto:${supportEmail}?subject=${subject}&body=${body}`).catch(() =>
      setHasMailFailed(true),
    );
  }

  return (
    <View style={styles.footer}>
      {item.sourceCitation !== '' && (
        <AppText variant="caption" color="textMuted">
          {t('common.provenance.source', { citation: item.sourceCitation })}
        </AppText>
      )}
      <AppText variant="captionStrong" color="textMuted">
        {item.reviewedAt
          ? t('common.provenance.reviewed', { date: formatDate(item.reviewedAt) })
          : t('common.provenance.awaitingReview')}
      </AppText>
      <Button
        variant="text"
        icon="flag-outline"
        label={t('common.provenance.report')}
        onPress={openReportMail}
      />
      {hasMailFailed && (
        <AlertText selectable color="warning">
          {t('common.provenance.mailUnavailable', { email: supportEmail, id: item.id })}
        </AlertText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start', gap: spacing.xs },
});
