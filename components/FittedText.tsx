import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLayoutStyles } from '../styles/layoutStyles';
import { AppText, type AppTextProps } from './AppText';

/** An upper bound on the average width of a character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const MIN_CHARACTER_COUNT = 5;

interface FittedTextProps extends AppTextProps {
  children: string;
  /** Sizes the text as if it had this length, so that neighbors can share one size. */
  characterCount?: number;
}

/** One line that shrinks to its parent's width, so that an amount never wraps or is cut off. */
export function FittedText({
  children,
  characterCount = children.length,
  ...textProps
}: FittedTextProps): ReactElement {
  const styles = useLayoutStyles();
  const [width, setWidth] = useState(0);
  const maxFontSize = Math.floor(
    width / (Math.max(characterCount, MIN_CHARACTER_COUNT) * CHARACTER_WIDTH_RATIO),
  );
  return (
    <View style={styles.stretch} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <AppText numberOfLines={1} maxFontSize={maxFontSize || Infinity} {...textProps}>
        {children}
      </AppText>
    </View>
  );
}
