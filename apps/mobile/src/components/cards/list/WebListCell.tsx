import { useEffect, useRef, type ReactElement } from 'react';
import { View, type CellRendererProps, type LayoutChangeEvent } from 'react-native';

/**
 * Reports its position after each render. react-native-web calls `onLayout` only for a change of size, so a row that
 * shrinks leaves a gap in the list's offsets, and a list whose window ends in that gap renders every remaining row.
 */
export function WebListCell<Item>({ children, style, onLayout }: CellRendererProps<Item>): ReactElement {
  const viewRef = useRef<View>(null);

  function reportLayout(): void {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement) || !element.offsetParent) return;
    const { top, width, height } = element.getBoundingClientRect();
    const layout = { x: 0, y: top - element.offsetParent.getBoundingClientRect().top, width, height };
    onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
  }
  useEffect(reportLayout);

  return (
    <View ref={viewRef} style={style} onLayout={reportLayout}>
      {children}
    </View>
  );
}
