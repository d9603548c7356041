import { type ReactElement, useImperativeHandle, useRef } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';
import { z } from 'zod';
import { applyTimeout } from '../../services/scheduling';
import type { SignatureCanvasProps } from '../types';

const READ_TIMEOUT_MS = 5_000;

/** Hides the page's own buttons. It must stay constant: a change reloads and clears the canvas. */
const PAGE_STYLE =
  '.m-signature-pad--footer { display: none; } .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }';

const pointGroupsSchema = z.array(
  z.object({ points: z.array(z.object({ x: z.number(), y: z.number() })) }),
);

export function NativeSignatureCanvas({ ref, onStrokeStart }: SignatureCanvasProps): ReactElement {
  const viewRef = useRef<SignatureViewRef>(null);
  const isLoadedRef = useRef(false);
  const resolveReadRef = useRef<(json: string) => void>(undefined);

  useImperativeHandle(ref, () => ({
    async readStrokes() {
      // The page does not answer before it has loaded.
      if (!isLoadedRef.current) {
        return [];
      }
      const response = new Promise<string>(resolve => {
        resolveReadRef.current = resolve;
        viewRef.current?.getData();
      });
      const json = await applyTimeout(response, READ_TIMEOUT_MS);
      return pointGroupsSchema.parse(JSON.parse(json)).map(group => group.points);
    },
    clearStrokes: () => viewRef.current?.clearSignature(),
  }));

  return (
    <SignatureView
      ref={viewRef}
      webStyle={PAGE_STYLE}
      penColor="#111A22"
      minWidth={1}
      onBegin={onStrokeStart}
      onGetData={json => resolveReadRef.current?.(json)}
      onLoadEnd={() => {
        isLoadedRef.current = true;
      }}
    />
  );
}
