import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Row';

type ButtonProps = Omit<ComponentProps<typeof Button>, 'variant' | 'style'>;

interface Props {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two footer buttons side by side. They stack when their labels do not fit. */
export function ButtonPair({ secondary, primary }: Props): ReactElement {
  return (
    <Row wrap>
      <Button {...secondary} variant="secondary" style={styles.button} />
      <Button {...primary} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
