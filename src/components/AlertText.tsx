import type { ComponentProps, ReactElement } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  children: string;
}

/** A message that is spoken when it appears. On a phone, the alert role alone stays silent. */
export function AlertText(textProps: Props): ReactElement {
  useAnnouncement(textProps.children);
  return <AppText role="alert" variant="caption" color="danger" {...textProps} />;
}
