import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../constants/theme';
import { useExternalLink, type ExternalPage } from '../hooks/useExternalLink';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  page: ExternalPage;
  label: string;
}

/** An underlined link to a page outside the app. */
export function ExternalLink({ page, label }: Props): ReactElement {
  const { openLink, errorMessage } = useExternalLink(page);
  return (
    <Touchable role="link" onPress={openLink} style={styles.link}>
      <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {!!errorMessage && <AlertText>{errorMessage}</AlertText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
