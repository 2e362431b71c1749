import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumn, spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { createThemedStyles } from '../hooks/useTheme';

interface Props extends Pick<
  ScrollViewProps,
  'refreshControl' | 'onScroll' | 'stickyHeaderIndices'
> {
  /** Full-width strip under the status bar. */
  banner?: ReactNode;
  /** Fixed above the content, inside the page margins. */
  header?: ReactNode;
  /** Fixed under the content, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false when the child is a list: it then fills the screen, without page margins. */
  scrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, page margins, maximum width and keyboard avoidance. */
export function Screen({
  banner,
  header,
  footer,
  scrollable = true,
  scrollRef,
  children,
  ...scrollProps
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  const footerBar = !!footer && (
    <View style={[styles.footerBar, { paddingBottom: bottomInset }]}>
      <View
        style={styles.footer}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {/* The keyboard covers the bottom inset, so both offsets subtract it. */}
      <KeyboardAvoidingView
        enabled={!scrollable}
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {banner}
        {!!header && <View style={styles.header}>{header}</View>}
        {scrollable ? (
          <KeyboardAwareScrollView
            {...scrollProps}
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, centeredColumn]}>{children}</View>
        )}
        <KeyboardStickyView enabled={scrollable} offset={{ opened: bottomInset }}>
          {footerBar}
        </KeyboardStickyView>
      </KeyboardAvoidingView>
    </View>
  );
}

const pageColumn = { ...centeredColumn, paddingHorizontal: spacing.lg };

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { ...pageColumn, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  content: { ...pageColumn, flexGrow: 1, gap: spacing.md },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  footer: { ...pageColumn, gap: spacing.sm, paddingVertical: spacing.md },
}));
