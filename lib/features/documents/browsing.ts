import { create } from 'zustand';

import { foldForSearch } from '@/lib/features/names';
import { query } from '@/lib/storage/library';

/** What the Documents tab is showing. */
export interface Browsing {
  folderId: string | null;
  categoryId: string | null;
  search: string;
}

export const useBrowsing = create<Browsing>(() => ({ folderId: null, categoryId: null, search: '' }));

export const browseFolder = (folderId: string | null) =>
  useBrowsing.setState({ folderId, categoryId: null, search: '' });

/** A search or a category covers every folder. */
export const isFiltering = ({ categoryId, search }: Browsing) => categoryId !== null || search.trim() !== '';

export function browseDocuments(browsing: Browsing, limit: number) {
  const { folderId, categoryId, search } = browsing;
  const filter = { categoryId: categoryId ?? undefined, text: foldForSearch(search.trim()) || undefined };
  return query((repository) =>
    repository.findDocuments(isFiltering(browsing) ? filter : { folderId }, limit),
  );
}

export const listPdfs = (limit: number) => query(({ documents }) => documents.list({ format: 'pdf' }, limit));

export const listUnprotectedPdfs = (limit: number) =>
  query(({ documents }) => documents.list({ format: 'pdf', isProtected: false }, limit));
