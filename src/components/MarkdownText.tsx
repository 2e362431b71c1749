import { useMemo, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { fontFamilies, spacing, typography, type Palette } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { MarkdownListItem } from './MarkdownListItem';

// An allowlist: links, images and HTML stay plain text, so content cannot open or load an address.
const parser = MarkdownIt('zero').enable([
  'emphasis',
  'escape',
  'heading',
  'list',
  'newline',
  'table',
]);

const rules: RenderRules = {
  list_item: (node, children, [list]) => (
    <MarkdownListItem
      key={node.key}
      marker={
        list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•'
      }
    >
      {children}
    </MarkdownListItem>
  ),
};

interface Props {
  children: string;
}

export function MarkdownText({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const style = useMemo(() => createMarkdownStyles(colors), [colors]);
  return (
    <Markdown markdownit={parser} rules={rules} style={style}>
      {children}
    </Markdown>
  );
}

function createMarkdownStyles(colors: Palette): Record<string, TextStyle> {
  const heading = { ...typography.bodyStrong, color: colors.text };
  return {
    body: { ...typography.body, color: colors.textSecondary, gap: spacing.sm },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal', color: colors.text },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  };
}
