import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { brandShadow, radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ChoiceMarker } from '../ChoiceMarker';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  rank: number;
  isFinal: boolean;
  isDragging: boolean;
  onSelect: () => void;
  onRemove: () => void;
  onDragStart: () => void;
  onHandlePress: () => void;
}

export function RankingRow({ label, rank, isFinal, isDragging, ...handlers }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, isFinal && styles.finalRow, isDragging && styles.draggedRow]}>
      <Touchable
        role="radio"
        aria-label={t('player.diagnosis.rankedLabel', { rank, label })}
        aria-checked={isFinal}
        onPress={handlers.onSelect}
        style={styles.choice}
      >
        <ChoiceMarker round tone={isFinal ? 'brand' : undefined} text={String(rank)} />
        <Row wrap spaceBetween style={styles.texts}>
          <AppText variant={isFinal ? 'bodyStrong' : 'body'} style={styles.label}>
            {label}
          </AppText>
          {isFinal && <Badge tone="solid" label={t('player.diagnosis.final')} />}
        </Row>
      </Touchable>
      {!isFinal && (
        <IconButton
          variant="plain"
          icon="close"
          label={t('player.diagnosis.remove', { label })}
          onPress={handlers.onRemove}
        />
      )}
      <Touchable
        aria-label={t('player.diagnosis.move', { label })}
        onPressIn={handlers.onDragStart}
        onPress={handlers.onHandlePress}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={24} color="textMuted" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  finalRow: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  draggedRow: { borderColor: colors.brand, boxShadow: brandShadow },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  texts: { flex: 1 },
  label: { flexShrink: 1 },
  // The list disables its cells on press-in, and the handle must still receive the end of a tap.
  handle: {
    pointerEvents: 'auto',
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
