import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitSize, type Size } from '../../lib/cropGeometry';

/** Centres the largest box with the aspect ratio of `size` in the space of its parent. */
export function FittedBox({ size, children }: PropsWithChildren<{ size: Size }>): ReactElement {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      <View style={fitSize(size, bounds)}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
