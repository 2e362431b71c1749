import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CasePlayer } from '../../hooks/useCasePlayer';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Reveal } from '../Reveal';
import { PlayerFrame } from './PlayerFrame';

interface Props {
  player: CasePlayer;
  actions: ReactNode;
  children: ReactNode;
}

/** One scrolling page of a step. Mounting it resets the scroll position and the tap guard. */
export function StepPage({ player, actions, children }: Props): ReactElement {
  return (
    <PlayerFrame player={player} footer={<DoubleTapGuard>{actions}</DoubleTapGuard>}>
      <DoubleTapGuard>
        <Reveal style={styles.content}>{children}</Reveal>
      </DoubleTapGuard>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
