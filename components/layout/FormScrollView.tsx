import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';

/** Leaves room for the field's border and the first line of its error. */
const FIELD_MARGIN = 32;

/** A ScrollView that brings the focused field back into view when the keyboard shrinks it. */
export function FormScrollView(
  props: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    const scrollView = scrollViewRef.current;
    const nativeScrollView = isKeyboardVisible && scrollView?.getNativeScrollRef();
    if (!scrollView || !nativeScrollView) {
      return;
    }
    // The position ignores scrolling. A field outside this view gets no callback.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      nativeScrollView,
      (_x, top, _width, height) => {
        const minOffset = Math.min(top + height + FIELD_MARGIN - viewportHeight, top);
        if (scrollOffsetRef.current < minOffset) {
          scrollView.scrollTo({ y: minOffset });
        }
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
