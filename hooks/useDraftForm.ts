import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useDraftStore } from '@/lib/features/scan/draftStore';

/** In memory only, since it may hold a password, and gone as soon as its draft closes. */
const typed = new Map<string, FieldValues>();

const openDraftId = () => useDraftStore.getState().draft?.id;

useDraftStore.subscribe(({ draft }) => draft || typed.clear());

/** A form that is as the user left it after a trip back to fix a page of the open draft. */
export function useDraftForm<Values extends FieldValues>(rule: z.ZodType<Values, Values>, initial: Values) {
  const [draftId] = useState(openDraftId);
  const defaultValues = ((draftId && typed.get(draftId)) || initial) as DefaultValues<Values>;
  const form = useForm<Values>({ resolver: zodResolver(rule), defaultValues });
  const { getValues } = form;
  useEffect(
    () => () => void (draftId && draftId === openDraftId() && typed.set(draftId, getValues())),
    [draftId, getValues],
  );
  return form;
}
