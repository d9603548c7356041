import type { InvoiceStatus } from '../domain/entities/invoice';
import type { QuoteStatus } from '../domain/entities/quote';

export type ColorMode = 'light' | 'dark';

const LIGHT_PALETTE = {
  primary: '#0A4A78',
  primaryPressed: '#17639A',
  primaryTint: '#E1EEF8',
  onPrimary: '#FFFFFF',
  accent: '#84330A',
  accentTint: '#FDEBDD',
  background: '#FAFBFC',
  surface: '#FFFFFF',
  panel: '#F1F4F7',
  text: '#111A22',
  textSecondary: '#3F4C58',
  placeholder: '#586672',
  border: '#74828E',
  divider: '#D9E0E6',
  error: '#A3161B',
  errorTint: '#FDECEB',
  warning: '#704600',
  success: '#0F5C36',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  primary: '#8CC8F5',
  primaryPressed: '#B7DDFA',
  primaryTint: '#142F45',
  onPrimary: '#161E26',
  accent: '#FFB584',
  accentTint: '#3A2314',
  background: '#0C1217',
  surface: '#161E26',
  panel: '#1B252E',
  text: '#E9EEF2',
  textSecondary: '#B4C0CB',
  placeholder: '#94A3B0',
  border: '#718290',
  divider: '#31404C',
  error: '#FFA39C',
  errorTint: '#3D1C1C',
  warning: '#F2CB68',
  success: '#7FD8A2',
};

export const PALETTES: Record<ColorMode, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** Signatures and PDFs are dark on white in both modes. */
export const PAPER_COLOR = '#FFFFFF';

export type DocumentStatus = QuoteStatus | InvoiceStatus;

export const STATUS_COLORS: Record<
  DocumentStatus,
  Record<ColorMode, [text: string, tint: string]>
> = {
  draft: { light: ['#35424E', '#E6EBEF'], dark: ['#CBD5DE', '#29343F'] },
  presented: { light: ['#0A4A78', '#DCECF9'], dark: ['#A3D3F8', '#14344D'] },
  accepted: { light: ['#07504F', '#D5F1EE'], dark: ['#8BE0D8', '#0F3736'] },
  declined: { light: ['#8E1519', '#FCE4E2'], dark: ['#FFB4AE', '#461D1D'] },
  invoiced: { light: ['#47328C', '#EAE5FA'], dark: ['#CFC2FA', '#2F2752'] },
  unpaid: { light: ['#7C2F08', '#FFE6D3'], dark: ['#FFC29A', '#452511'] },
  partial: { light: ['#5F4300', '#FCF0C2'], dark: ['#F4D77E', '#3B300C'] },
  paid: { light: ['#0D522F', '#DAF2E0'], dark: ['#9BE3B5', '#133823'] },
  void: { light: ['#4A4541', '#ECE9E6'], dark: ['#CFC9C3', '#32302E'] },
};
