import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import type { PracticePlayer } from '../../hooks/usePracticePlayer';
import { Button } from '../Button';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { ProvenanceFooter } from '../ProvenanceFooter';
import { Reveal } from '../Reveal';
import { SaveFailureNotices } from '../SaveFailureNotices';
import { Screen } from '../Screen';
import { ItemOptions } from './ItemOptions';
import { ItemStem } from './ItemStem';
import { RunHeader } from './RunHeader';
import { VerdictCard } from './VerdictCard';

const HEADER_AND_FOOTER_HEIGHT = 160;
/** The verdict's largest share of the scroll view. The last options keep the rest. */
const MAX_VERDICT_HEIGHT_RATIO = 0.55;

interface Props {
  player: PracticePlayer;
}

/** The open vignette or question, followed by its feedback once it is answered. */
export function RunPage({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const { run, item, answer, selectedIndexes, submitAnswer } = player;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const windowHeight = useWindowDimensions().height;
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isFlash = run.mode === 'flash';
  const isLastItem = player.itemNumber === player.itemCount;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [item.id]);

  function scrollToVerdict({ nativeEvent }: LayoutChangeEvent): void {
    const visibleHeight = windowHeight - insets.top - insets.bottom - HEADER_AND_FOOTER_HEIGHT;
    const { y, height } = nativeEvent.layout;
    const offset = y + Math.min(height, visibleHeight * MAX_VERDICT_HEIGHT_RATIO) - visibleHeight;
    if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  }

  function selectOption(authoredIndex: number): void {
    if (isFlash) submitAnswer([authoredIndex]);
    else player.toggleOption(authoredIndex);
  }

  const validateButton = !isFlash && (
    <Button
      label={t('practice.quiz.validate')}
      disabled={selectedIndexes.length === 0}
      onPress={() => submitAnswer(selectedIndexes)}
    />
  );
  const nextButton = (
    <DoubleTapGuard>
      <Button
        label={t(`practice.${run.mode}.${isLastItem ? 'finish' : 'next'}`)}
        trailingIcon="arrow-forward"
        onPress={player.openNextItem}
      />
    </DoubleTapGuard>
  );

  return (
    <Screen
      header={<RunHeader player={player} />}
      footer={answer ? nextButton : validateButton}
      scrollRef={scrollRef}
    >
      <SaveFailureNotices />
      <DoubleTapGuard key={item.id}>
        <Reveal style={styles.block}>
          <ItemStem player={player} />
          <ItemOptions
            item={item}
            runId={run.id}
            chosenIndexes={answer?.chosenIndexes ?? selectedIndexes}
            onSelect={answer ? undefined : selectOption}
          />
        </Reveal>
      </DoubleTapGuard>
      {answer && (
        <>
          <View onLayout={scrollToVerdict}>
            <DoubleTapGuard>
              <Reveal>
                <VerdictCard item={item} answer={answer} />
              </Reveal>
            </DoubleTapGuard>
          </View>
          <DoubleTapGuard>
            <ProvenanceFooter item={item} title={item.stem} />
          </DoubleTapGuard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md },
});
