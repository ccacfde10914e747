export const PAGE_SIZES = ['A4', 'Letter', 'Legal', 'Fit'] as const;
export type PageSize = (typeof PAGE_SIZES)[number];

export const QUALITIES = ['high', 'medium', 'low'] as const;
export type Quality = (typeof QUALITIES)[number];

export const JPEG_QUALITY: Record<Quality, number> = { high: 85, medium: 60, low: 35 };

export interface PdfOptions {
  title: string;
  pageSize: PageSize;
  header: string | null;
}
