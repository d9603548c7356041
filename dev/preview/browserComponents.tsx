import { parseISO } from 'date-fns/parseISO';
import {
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps, HtmlViewProps, SignatureCanvasProps } from '../../adapters/types';
import { getLocalDate } from '../../domain/dates';
import type { SignatureStroke } from '../../domain/signature';

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
  touchAction: 'none',
};
const DATE_INPUT_STYLE: CSSProperties = { height: 48, fontSize: 18 };

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

export function BrowserSignatureCanvas({ ref, onStrokeStart }: SignatureCanvasProps): ReactElement {
  const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
  useImperativeHandle(ref, () => ({
    readStrokes: async () => strokes,
    clearStrokes: () => setStrokes([]),
  }));

  function startStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    setStrokes(current => [...current, [{ x: nativeEvent.offsetX, y: nativeEvent.offsetY }]]);
    onStrokeStart();
  }

  function extendStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
      setStrokes(current => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
    }
  }

  return (
    <svg style={FILL_STYLE} onPointerDown={startStroke} onPointerMove={extendStroke}>
      {strokes.map((stroke, index) => (
        <polyline
          key={index}
          points={stroke.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke="#111A22"
          strokeWidth={3}
        />
      ))}
    </svg>
  );
}

/** Scales the page to its viewport width, as a phone's web view does. */
export function BrowserHtmlView({ html, accessibilityLabel, testID }: HtmlViewProps): ReactElement {
  const [frameWidth, setFrameWidth] = useState(0);
  const pageWidth = Number(/name="viewport" content="width=(\d+)/.exec(html)?.[1]);
  const scale = frameWidth / pageWidth || 1;
  const size = `${100 / scale}%`;
  const style = {
    ...FILL_STYLE,
    width: size,
    height: size,
    transform: `scale(${scale})`,
    transformOrigin: '0 0',
  };
  return (
    <View
      style={styles.frame}
      onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}
      testID={testID}
    >
      <iframe title={accessibilityLabel} sandbox="" srcDoc={html} style={style} />
    </View>
  );
}

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Pick a date"
      style={DATE_INPUT_STYLE}
      defaultValue={getLocalDate(value)}
      onChange={({ target }) => target.value && onSelect(parseISO(target.value))}
    />
  );
}
