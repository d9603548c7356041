import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useOverlayStyles } from '../../styles/overlayStyles';
import { CurrentSheetContext, OpenSheetContext } from './sheetContext';

interface SheetEntry {
  id: number;
  /** The route that was on top when the sheet opened. */
  routeKey: string;
  element: ReactElement;
}

interface SheetHostProps {
  /** The keys of the root stack's routes, from bottom to top. */
  routeKeys: string[];
  children: ReactNode;
}

/**
 * Renders every sheet above the navigator. Native modals are avoided, because iOS freezes when a
 * share sheet or a second modal opens while one is closing.
 */
export function SheetHost({ routeKeys, children }: SheetHostProps): ReactElement {
  const layoutStyles = useLayoutStyles();
  const styles = useOverlayStyles();
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const topRouteKey = routeKeys[routeKeys.length - 1];
  const topRouteKeyRef = useRef(topRouteKey);
  const nextIdRef = useRef(0);

  useLayoutEffect(() => {
    topRouteKeyRef.current = topRouteKey;
  }, [topRouteKey]);

  const openSheet = useCallback((element: ReactElement) => {
    const entry = { id: nextIdRef.current++, routeKey: topRouteKeyRef.current, element };
    Keyboard.dismiss();
    setEntries(current => {
      const lastEntry = current.at(-1);
      const isDoubleTap =
        lastEntry?.routeKey === entry.routeKey && lastEntry.element.type === element.type;
      return isDoubleTap ? current : [...current, entry];
    });
  }, []);

  const liveEntries = entries.filter(entry => routeKeys.includes(entry.routeKey));
  const topEntry = liveEntries.filter(entry => entry.routeKey === topRouteKey).at(-1);
  return (
    <OpenSheetContext value={openSheet}>
      <View style={layoutStyles.fill} aria-hidden={topEntry !== undefined} collapsable={false}>
        {children}
      </View>
      {liveEntries.map(entry => {
        const isVisible = entry.routeKey === topRouteKey;
        const closeSheet = (): void =>
          setEntries(current => current.filter(other => other !== entry));
        return (
          <View
            key={entry.id}
            aria-hidden={entry !== topEntry}
            collapsable={false}
            style={[styles.sheetLayer, !isVisible && styles.hidden]}
          >
            <CurrentSheetContext value={{ isVisible, closeSheet }}>
              {entry.element}
            </CurrentSheetContext>
          </View>
        );
      })}
    </OpenSheetContext>
  );
}
