import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TonedIcon } from '../../constants/icons';
import { spacing } from '../../constants/theme';
import {
  isMistake,
  VERDICTS,
  type ChoiceGroup,
  type ReviewedChoice,
  type Verdict,
} from '../../domain/cases/choiceReview';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { DisclosureHeader } from './DisclosureHeader';

const MAX_PREVIEWED_MISTAKES = 3;

const verdictIcons: Record<Verdict, TonedIcon> = {
  harmful: { icon: 'warning', tone: 'danger' },
  unnecessary: { icon: 'close-circle', tone: 'danger' },
  missed: { icon: 'alert-circle', tone: 'warning' },
  appropriate: { icon: 'checkmark-circle', tone: 'success' },
  alternative: { icon: 'information-circle', tone: 'info' },
};

interface Props {
  group: ChoiceGroup;
}

/** The choices of one decision with their explanations. Collapsed, it shows the worst mistakes. */
export function ChoiceGroupCard({ group: { kind, node, choices } }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const previewedChoices = choices.filter(isMistake).slice(0, MAX_PREVIEWED_MISTAKES);
  const shownChoices = isExpanded ? choices : previewedChoices;
  const canExpand = previewedChoices.length < choices.length;
  return (
    <Card>
      <DisclosureHeader
        title={t(`debrief.choices.groups.${kind}`, { title: node.title })}
        isExpanded={isExpanded}
        onToggle={canExpand ? () => setIsExpanded(!isExpanded) : undefined}
      >
        {VERDICTS.map((verdict) => {
          const count = choices.filter((choice) => choice.verdict === verdict).length;
          const verdictName = t(`debrief.choices.verdicts.${verdict}`);
          const label = choices.length === 1 ? verdictName : `${verdictName} · ${count}`;
          return (
            count > 0 && <Badge key={verdict} tone={verdictIcons[verdict].tone} label={label} />
          );
        })}
      </DisclosureHeader>
      {shownChoices.map((choice) => (
        <ChoiceExplanation key={choice.option.id} {...choice} quotesReply={kind === 'history'} />
      ))}
      {canExpand && !isExpanded && previewedChoices.length > 0 && (
        <Button
          variant="text"
          label={t('debrief.choices.showAll', { count: choices.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function ChoiceExplanation({
  option,
  verdict,
  quotesReply,
}: ReviewedChoice & { quotesReply: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = verdictIcons[verdict];
  return (
    <View accessible style={styles.choice}>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{option.label}</AppText>
        {quotesReply && (
          <AppText variant="caption">{t('debrief.choices.quote', { text: option.reply })}</AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionStrong" color={tone}>
            {`${t(`debrief.choices.verdicts.${verdict}`)}. `}
          </AppText>
          {option.explanation}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choice: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
