import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moduleIcons, type TonedIcon } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import { useContentList } from '../../hooks/useContentList';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Row } from '../Row';

interface BenefitRowProps extends TonedIcon {
  kind: 'cases' | 'vignettes' | 'sheets' | 'questions';
}

/** What Premium opens, counted in the library that the phone holds. */
export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      <BenefitRow kind="cases" {...moduleIcons.cases} />
      <BenefitRow kind="vignettes" {...moduleIcons.flash} />
      <BenefitRow kind="sheets" {...moduleIcons.sheets} />
      <BenefitRow kind="questions" {...moduleIcons.quiz} />
    </View>
  );
}

function BenefitRow({ kind, icon, tone }: BenefitRowProps): ReactElement {
  const { t } = useTranslation();
  const total = useContentList(kind).items.length;
  return (
    <Row accessible gap="md">
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {total > 1
            ? t(`paywall.benefits.${kind}.countedTitle`, { total })
            : t(`paywall.benefits.${kind}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`paywall.benefits.${kind}.detail`)}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1 },
});
