import { useTheme } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { SPACING, type SpacingName } from '../../styles/dimensions';
import { useLayoutStyles } from '../../styles/layoutStyles';

// Widths at normal text size.
const CHARACTER_WIDTH = 11;
const LONG_WORD_WIDTH = 130;
const MAX_SHORT_TEXT_LENGTH = 24;

interface StackProps {
  children: ReactNode;
  gap?: SpacingName;
  testID?: string;
}

interface ColumnProps extends StackProps {
  /** Takes the remaining space of the parent. */
  fills?: boolean;
  isCentered?: boolean;
}

export function Column({
  gap = 'none',
  fills,
  isCentered,
  ...viewProps
}: ColumnProps): ReactElement {
  const styles = useLayoutStyles();
  return (
    <View
      style={[{ gap: SPACING[gap] }, fills && styles.fill, isCentered && styles.centered]}
      {...viewProps}
    />
  );
}

export function Row({
  gap = 'sm',
  wraps,
  ...viewProps
}: StackProps & { wraps?: boolean }): ReactElement {
  const styles = useLayoutStyles();
  return <View style={[styles.row, { gap: SPACING[gap] }, wraps && styles.wrap]} {...viewProps} />;
}

interface SplitRowProps {
  children: ReactNode;
  end: ReactNode;
  /** The text in `children`. A short one needs room for its longest word only. */
  text?: string;
}

function getMinStartWidth(text: string | undefined): number {
  if (!text || text.length > MAX_SHORT_TEXT_LENGTH) {
    return LONG_WORD_WIDTH;
  }
  return Math.max(...text.split(/\s/).map(word => (word.length + 1) * CHARACTER_WIDTH));
}

/** Puts `end` at the right, or on its own line when it would squeeze the words beside it. */
export function SplitRow({ children, end, text }: SplitRowProps): ReactElement {
  const styles = useLayoutStyles();
  const { textScale } = useTheme().theme;
  return (
    <View style={styles.splitRow}>
      <View style={[styles.splitRowStart, { flexBasis: getMinStartWidth(text) * textScale }]}>
        {children}
      </View>
      {!!end && <View style={styles.splitRowEnd}>{end}</View>}
    </View>
  );
}

/** Side by side in a wide window, and stacked otherwise. */
export function Panes({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const styles = useLayoutStyles();
  const { isMultiPane } = useWindowSize();
  return (
    <View style={isMultiPane ? styles.panes : { gap: SPACING.lg }}>
      <Column gap="lg" fills={isMultiPane}>
        {first}
      </Column>
      <Column gap="lg" fills={isMultiPane}>
        {second}
      </Column>
    </View>
  );
}
