import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { getSolutionText, getStoredVerdict } from '../../domain/practice/feedback';
import type { ItemBank } from '../../domain/practice/items';
import { getMeanDurationSeconds } from '../../domain/practice/run';
import type { PracticeAnswer, PracticeRun } from '../../domain/practice/run';
import { KINDS_BY_MODE } from '../../domain/practice/runRecords';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { LockIcon } from '../LockIcon';
import { Notice } from '../Notice';
import { ProvenanceFooter } from '../ProvenanceFooter';
import { Touchable } from '../Touchable';
import { ItemExplanation } from './ItemExplanation';
import { ItemOptions } from './ItemOptions';

const verdictIcons = {
  correct: { icon: 'checkmark', tone: 'success' },
  wrong: { icon: 'close', tone: 'danger' },
  timeout: { icon: 'alarm', tone: 'danger' },
} satisfies Record<string, TonedIcon>;

interface Props {
  run: PracticeRun;
  answer: PracticeAnswer;
  bank: ItemBank;
  isExpanded: boolean;
  onToggle: () => void;
}

/** One answer of a past run: its stored verdict, and the item as it is now. */
export function AnsweredItemCard({ run, answer, bank, isExpanded, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useScaledWindow();
  const item = bank.itemsById.get(answer.itemId);
  const isFlash = run.mode === 'flash';
  const verdict = getStoredVerdict(answer);
  const detail = isFlash
    ? t('practice.seconds', { seconds: getMeanDurationSeconds([answer]) })
    : t(`common.specialties.${answer.specialty}`);
  const caption = `${t(`practice.verdicts.${verdict}`)} · ${detail}`;

  if (!item) {
    const isLocked = bank.lockedItems.some(({ id }) => id === answer.itemId);
    const lockedItem = { kind: KINDS_BY_MODE[run.mode].contentKind };
    return (
      <ListRow
        {...verdictIcons[verdict]}
        title={isLocked ? t('common.states.locked.title') : t('practice.results.withdrawn')}
        subtitle={caption}
        trailing={isLocked && <LockIcon />}
        onPress={isLocked ? () => navigation.navigate('Paywall', { lockedItem }) : undefined}
      />
    );
  }

  const hasChanged = item.updatedAt !== answer.itemUpdatedAt;
  const number = run.answers.indexOf(answer) + 1;
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        {!isNarrow && <IconTile {...verdictIcons[verdict]} />}
        <View style={styles.titles}>
          <AppText variant="bodyStrong">
            {isFlash ? getSolutionText(item) : t('practice.quiz.questionNumber', { number })}
          </AppText>
          {!isFlash && !isExpanded && (
            <AppText variant="caption" numberOfLines={2}>
              {item.stem}
            </AppText>
          )}
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {hasChanged && <Notice tone="info" message={t('practice.results.changed')} />}
      {isExpanded && (
        <>
          <AppText>{item.stem}</AppText>
          {/* After an edit, a stored index may refer to another option. */}
          <ItemOptions
            item={item}
            runId={run.id}
            chosenIndexes={hasChanged ? [] : answer.chosenIndexes}
          />
          <ItemExplanation item={item} />
          <ProvenanceFooter item={item} title={item.stem} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
});
