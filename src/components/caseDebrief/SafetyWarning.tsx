import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { findChosenDisposition, type AttemptState } from '../../domain/cases/flow';
import { getHarmfulActions } from '../../domain/cases/remarks';
import { Badge } from '../Badge';
import { Row } from '../Row';

interface Props {
  state: AttemptState;
  centered: boolean;
}

/** Flags the choices that endangered the patient, which a high score can hide. */
export function SafetyWarning({ state, centered }: Props): ReactElement | null {
  const { t } = useTranslation();
  const harmfulCount = getHarmfulActions(state).length;
  const isDispositionUnsafe = findChosenDisposition(state)?.isHarmful;

  if (harmfulCount === 0 && !isDispositionUnsafe) return null;
  return (
    <Row wrap gap="xs" style={[styles.badges, centered && styles.centered]}>
      {harmfulCount > 0 && (
        <Badge
          tone="danger"
          icon="warning"
          label={t('debrief.score.harmful', { count: harmfulCount })}
        />
      )}
      {isDispositionUnsafe && (
        <Badge tone="danger" icon="warning" label={t('debrief.score.unsafeDisposition')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
  centered: { justifyContent: 'center' },
});
