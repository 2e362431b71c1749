import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { CaseImage } from '../../schemas/api';
import { AppModal } from '../AppModal';
import { TitleBar } from '../TitleBar';

const MAX_SCALE = 4;
/** The share of the window's height that the unzoomed image may take under the title bar. */
const MAX_HEIGHT_RATIO = 0.7;

interface Props {
  title: string;
  image: CaseImage;
  uri: string;
  onClose: () => void;
}

/** Shows an image full screen, with pinch, pan and double-tap zoom. */
export function ImageViewer({ title, image, uri, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const size = fitContainer(image.width / image.height, {
    width: width - insets.left - insets.right,
    height: height * MAX_HEIGHT_RATIO,
  });
  return (
    <AppModal
      visible
      onClose={onClose}
      style={[
        styles.viewer,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.header}>
        <TitleBar compact title={title} subtitle={t('player.image.zoomHint')} onClose={onClose} />
      </View>
      <View style={styles.canvas}>
        <ResumableZoom extendGestures maxScale={MAX_SCALE}>
          <Image
            accessible
            aria-label={image.altText}
            source={{ uri }}
            resizeMethod="scale"
            style={size}
          />
        </ResumableZoom>
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  canvas: { flex: 1, overflow: 'hidden' },
}));
