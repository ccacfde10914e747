import { useDraftStore } from '@/lib/features/scan/draftStore';

/** The open draft. Null while a scan step is on its way out. */
export const useDraft = () => useDraftStore((state) => state.draft);
