export const TAB_ICONS = {
  Quotes: 'file-document-edit-outline',
  Invoices: 'receipt-text-outline',
  PriceBook: 'book-open-variant-outline',
  Settings: 'cog-outline',
} as const;

export type TabName = keyof typeof TAB_ICONS;
