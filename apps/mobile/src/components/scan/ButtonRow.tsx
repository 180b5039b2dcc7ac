import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Row } from '../Stack';

/** Buttons of equal width, which wrap when the text is large. A falsy item is left out. */
export function ButtonRow({ buttons }: { buttons: (ButtonProps | false | undefined)[] }): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {buttons.map((button) => button && <Button key={button.label} {...button} style={styles.button} />)}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
