import { SPACE } from '@/lib/theme/metrics';

export interface PdfViewProps {
  /** A file:// URI on phones, a blob: URL in the browser. */
  uri: string;
  password?: string;
  /** The page being read, counted from 0. */
  onPageChange(index: number): void;
  onLoad?(pageCount: number): void;
  onError(error: unknown): void;
}

export const PAGE_GAP = SPACE.xl;
