// The entry point of the browser preview.
import { createRoot } from 'react-dom/client';
import { z } from 'zod';
import { App } from '../../App';
import { INITIAL_DEVICE_STATE, TEXT_SCALES } from '../../domain/deviceState';
import type { EntityRecord } from '../../domain/records/entityRecord';
import { applyExtremeValues } from '../sampleData/extremeValues';
import { installRecords } from '../sampleData/installRecords';
import { type DatasetName, generateSampleShop } from '../sampleData/sampleShop';
import { createBrowserAdapters } from './browserAdapters';

const SAMPLE_SEED = 1;

const querySchema = z.object({
  data: z.enum(['empty', 'extreme', 'small', 'typical', 'large']).optional(),
  textScale: z.coerce.number().pipe(z.literal(TEXT_SCALES)).default(1),
});

function generateRecords(data: DatasetName | 'empty' | 'extreme'): EntityRecord[] {
  if (data === 'empty') {
    return [];
  }
  const records = generateSampleShop(data === 'extreme' ? 'small' : data, SAMPLE_SEED, new Date());
  return data === 'extreme' ? records.map(applyExtremeValues) : records;
}

/** `?data=small` first replaces the stored data and signs out. `&textScale=1.5` sets the text size. */
async function startPreview(rootElement: Element): Promise<void> {
  const adapters = await createBrowserAdapters();
  const { data, textScale } = querySchema.parse(
    Object.fromEntries(new URLSearchParams(location.search)),
  );
  if (data) {
    await installRecords(adapters, generateRecords(data), { ...INITIAL_DEVICE_STATE, textScale });
    history.replaceState(null, '', location.pathname);
  }
  createRoot(rootElement).render(<App adapters={adapters} />);
}

document.querySelectorAll('#root').forEach(startPreview);
