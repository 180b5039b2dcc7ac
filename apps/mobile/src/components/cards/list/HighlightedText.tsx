import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../..';
import { createStyles } from '../../../theme';

/** The number of characters kept before a first match that would otherwise be truncated away. */
const CONTEXT_LENGTH = 24;

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Sorted, disjoint `[start, end)` offsets into `text`. */
  ranges: [number, number][];
}

function truncateStart(text: string): string {
  const characters = [...text];
  return characters.length > CONTEXT_LENGTH ? `…${characters.slice(-CONTEXT_LENGTH).join('')}` : text;
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const line = text.replaceAll('\n', ' ');
  return (
    <Text numberOfLines={ranges.length > 0 ? 2 : 1} {...props}>
      {ranges[0] ? truncateStart(line.slice(0, ranges[0][0])) : line}
      {ranges.map(([start, end], index) => (
        <Fragment key={start}>
          <NativeText testID="search-match" style={styles.match}>
            {line.slice(start, end)}
          </NativeText>
          {line.slice(end, ranges[index + 1]?.[0])}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { borderRadius: 3, color: colors.text, backgroundColor: colors.highlight },
}));
