import * as appTextModule from '../../components/AppText';
import {
  buildAcceptedQuote,
  buildCustomer,
  buildInvoice,
  buildLine,
  buildTask,
  buildTiers,
} from '../../testHelpers/builders';
import { renderQuote, renderShop } from '../../testHelpers/renderApp';
import { press } from '../../testHelpers/screenActions';

const renderText = jest.spyOn(appTextModule, 'AppText');

/** Counts the renders of texts that match `pattern`. A row renders its texts each time. */
function countRenders(pattern: RegExp) {
  return renderText.mock.calls.filter(([props]) => pattern.test(String(props.children))).length;
}

beforeEach(() => renderText.mockClear());

it('re-renders no other line when one quote line changes', async () => {
  const lines = ['Changed line', 'Other line A', 'Other line B'].map(description =>
    buildLine({ description }),
  );
  await renderQuote({ tiers: buildTiers(lines) });
  renderText.mockClear();

  await press('One more Changed line');

  expect(countRenders(/^Changed line/)).toBe(1);
  expect(countRenders(/^Other line/)).toBe(0);
});

describe('a list of 300', () => {
  const customerSnapshot = buildCustomer({ name: 'Listed row' });

  it.each([
    ['quote', 'Quotes', () => buildAcceptedQuote({ customerSnapshot })],
    ['invoice', 'Invoices', () => buildInvoice({ customerSnapshot })],
    ['customer', 'New Quote', () => buildCustomer({ name: 'Listed row' })],
    ['task', 'Price Book', () => buildTask({ name: 'Listed row', category: 'AAA' })],
  ])('renders only the visible %s rows', async (entityType, controlName, buildEntity) => {
    await renderShop({ [entityType]: Array.from<unknown, unknown>({ length: 300 }, buildEntity) });

    await press(controlName);

    expect(countRenders(/^Listed row/)).toBeGreaterThan(0);
    expect(countRenders(/^Listed row/)).toBeLessThan(40);
  });
});
