import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { moduleIcons } from '../../constants/icons';
import { useContentList } from '../../hooks/useContentList';
import type { CaseDetail, CaseSummary } from '../../schemas/api';
import { ListRow } from '../ListRow';
import { LockIcon } from '../LockIcon';
import { RelatedSheetLink } from '../RelatedSheetLink';
import { Section } from '../Section';

interface Props {
  clinicalCase: CaseDetail;
  nextCase: CaseSummary | undefined;
  onOpenCase: (summary: CaseSummary) => void;
}

export function ReadNextSection({ clinicalCase, nextCase, onOpenCase }: Props): ReactElement {
  const { t } = useTranslation();
  const sheets = useContentList('sheets').items;
  const { relatedSheetIds, similarCaseIds } = clinicalCase;
  const similarCases = useContentList('cases').items.filter(
    ({ id }) => similarCaseIds.includes(id) && id !== nextCase?.id,
  );
  const suggestedCases = nextCase ? [nextCase, ...similarCases] : similarCases;
  return (
    <Section title={t('debrief.readNext')}>
      {relatedSheetIds
        .filter((sheetId) => sheets.some(({ id }) => id === sheetId))
        .map((sheetId) => (
          <RelatedSheetLink key={sheetId} sheetId={sheetId} />
        ))}
      {suggestedCases.map((summary) => (
        <ListRow
          key={summary.id}
          {...moduleIcons.cases}
          title={summary.title}
          subtitle={t(
            `debrief.${similarCaseIds.includes(summary.id) ? 'similarCase' : 'unplayedCase'}`,
          )}
          trailing={summary.locked ? <LockIcon /> : undefined}
          onPress={() => onOpenCase(summary)}
        />
      ))}
    </Section>
  );
}
