import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { PlatformComponents, SignatureCanvasProps } from '../adapters/types';
import { App } from '../App';
import { SAMPLE_PROFILE } from '../dev/sampleData/sampleEntities';
import type { Quote } from '../domain/entities/quote';
import type { SignatureStroke } from '../domain/signature';
import { buildCustomer, buildLine, buildQuote, buildTiers, SIGNATURE_STROKES } from './builders';
import { createSignedInvoice } from './deviceActions';
import { advanceTime, press } from './screenActions';
import { createTestAdapters } from './testAdapters';
import { type EntityLists, startShop } from './testDevice';

function FakeSignatureCanvas({ ref, onStrokeStart }: SignatureCanvasProps) {
  const strokesRef = useRef<SignatureStroke[]>([]);
  useImperativeHandle(ref, () => ({
    readStrokes: async () => strokesRef.current,
    clearStrokes() {
      strokesRef.current = [];
    },
  }));

  function addStrokes() {
    strokesRef.current = SIGNATURE_STROKES;
    onStrokeStart();
  }

  return <View testID="signature-canvas" onTouchEnd={addStrokes} />;
}

const components: PlatformComponents = {
  SignatureCanvas: FakeSignatureCanvas,
  HtmlView: props => <View {...props} />,
  DatePicker: props => <View testID="date-picker" {...props} />,
};

export function drawSignature() {
  fireEvent(screen.getByTestId('signature-canvas'), 'touchEnd');
}

/** Renders the whole app, with its real navigator and store, on in-memory adapters. */
export async function renderApp(adapters = createTestAdapters()) {
  render(<App adapters={{ ...adapters, components }} />);
  await advanceTime();
  return adapters;
}

/** Renders Home for a shop that charges $78.13 an hour and has the given entities. */
export async function renderShop(entityLists: EntityLists = {}, adapters = createTestAdapters()) {
  await startShop(
    { businessProfile: [{ ...SAMPLE_PROFILE, terms: '' }], ...entityLists },
    adapters,
  );
  return renderApp(adapters);
}

export async function renderQuote(overrides: Partial<Quote> = {}, entityLists: EntityLists = {}) {
  const customer = buildCustomer();
  const adapters = await renderShop({
    customer: [customer],
    quote: [buildQuote({ ...overrides, customerId: customer.id })],
    ...entityLists,
  });
  await press(/Q-0001/);
  return adapters;
}

/** Opens an unpaid $500 invoice. */
export async function renderInvoice() {
  const device = await startShop({ businessProfile: [SAMPLE_PROFILE] });
  await createSignedInvoice(device);
  await renderApp(device.adapters);
  await press('Invoices', /I-0001/);
  return device.adapters;
}

export function getPreviewHtml(): string {
  return screen.getByTestId('pdf-preview').props.html;
}

/** Good $100, Better $200 and Best $300. */
export function buildThreeTiers() {
  const [good, better, best] = ['Patch', 'Repair', 'Replace'].map((verb, index) => [
    buildLine({ description: `${verb} the coil`, unitPriceCents: (index + 1) * 10_000 }),
  ]);
  return buildTiers(good, better, best);
}
