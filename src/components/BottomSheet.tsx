import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, durationsMs, radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const SLIDE_DISTANCE = 80;

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Fixed under the scrolling content. */
  footer?: ReactNode;
  /** Pass false when the footer already has a button that closes the sheet. */
  hasCloseButton?: boolean;
  children: ReactNode;
}

/** A modal panel that closes on a backdrop tap, a downward drag or the Android back button. */
export function BottomSheet({ visible, ...panelProps }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <AppModal visible={visible} onClose={panelProps.onClose} style={styles.backdrop}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => panelProps.onClose()}
          style={[styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <SlidingPanel {...panelProps} />
      </KeyboardAvoidingView>
    </AppModal>
  );
}

function SlidingPanel({
  title,
  onClose,
  footer,
  hasCloseButton = true,
  children,
}: Omit<Props, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, { duration: durationsMs.medium })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > SLIDE_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: durationsMs.short }));
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <Row>
            <AppText role="heading" variant="title" style={styles.fill}>
              {title}
            </AppText>
            {hasCloseButton && (
              <View style={styles.closeButton}>
                <IconButton icon="close" label={t('common.actions.dismiss')} onPress={onClose} />
              </View>
            )}
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.section, !!footer && styles.aboveFooter]}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  panel: {
    ...centeredColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  closeButton: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  aboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
