import type { PageQuality } from '@/lib/imaging/pageQuality';

export const PAGE_SIZES = ['A4', 'Letter', 'Legal', 'Fit'] as const;
export type PageSize = (typeof PAGE_SIZES)[number];

export const QUALITIES = ['high', 'medium', 'low'] as const;
export type Quality = (typeof QUALITIES)[number];

export const JPEG_QUALITY: Record<Quality, number> = { high: 85, medium: 60, low: 35 };

/** The edges are those of A4 at 300, 200 and 150 dpi. */
export const PAGE_QUALITY: Record<Quality, PageQuality> = {
  high: { jpegQuality: JPEG_QUALITY.high, maxEdge: 3508 },
  medium: { jpegQuality: JPEG_QUALITY.medium, maxEdge: 2339 },
  low: { jpegQuality: JPEG_QUALITY.low, maxEdge: 1754 },
};

export interface PdfOptions {
  title: string;
  pageSize: PageSize;
  header: string | null;
}

export interface ScanPdfOptions extends PdfOptions {
  /** No margins. The picture keeps its shape, and is never cropped. */
  fillPage?: boolean;
  /** The sheet is not turned for a picture that is wider than it is tall. */
  staysUpright?: boolean;
}

export type SheetOptions = Omit<ScanPdfOptions, 'title' | 'header'>;
