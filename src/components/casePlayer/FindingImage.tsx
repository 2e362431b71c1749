import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useCaseImage } from '../../hooks/useCaseImage';
import { createThemedStyles } from '../../hooks/useTheme';
import type { CaseDetail, CaseImage } from '../../schemas/api';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ImageViewer } from './ImageViewer';

interface Props {
  clinicalCase: CaseDetail;
  image: CaseImage;
  title: string;
}

export function FindingImage({ clinicalCase, image, title }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useCaseImage(clinicalCase, image);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const frameStyle = [styles.frame, { aspectRatio: image.width / image.height }];

  if (!uri) {
    return (
      <View style={[frameStyle, styles.placeholder]}>
        <Icon name="image-outline" size={24} color="textMuted" label={image.altText} />
        <AppText variant="caption" color="textSecondary" centered>
          {t('player.image.unavailable')}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('player.image.enlarge', { description: image.altText })}
        onPress={() => setIsEnlarged(true)}
        style={frameStyle}
      >
        <Image source={{ uri }} style={styles.image} />
        <View style={styles.enlargeIcon}>
          <Icon name="expand" size={16} color="onBrand" />
        </View>
      </Touchable>
      {isEnlarged && (
        <ImageViewer title={title} image={image} uri={uri} onClose={() => setIsEnlarged(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.small, backgroundColor: colors.surfaceRaised },
  placeholder: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  image: { width: '100%', height: '100%' },
  enlargeIcon: {
    position: 'absolute',
    right: spacing.xs,
    top: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.brandFill,
  },
}));
