import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { attempt } from '@/lib/features/feedback/notices';
import type { FormKeeper } from '@/lib/features/formKeeper';
import type { TypedFields } from '@/lib/storage/records';

/** Fields that were left alone are not kept, so that they follow the settings and the clock. */
const changedFrom = (defaults: TypedFields, values: TypedFields) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== defaults[name]));

/** A form that is as the user left it, after going back and after the app was closed. */
export function useKeptForm<Values extends TypedFields>(
  rule: z.ZodType<Values, Values>,
  defaults: Values,
  keeper: FormKeeper,
) {
  const [onArrival] = useState({ defaults, keeper });
  const form = useForm<Values>({
    resolver: zodResolver(rule),
    defaultValues: { ...defaults, ...keeper.recall() } as DefaultValues<Values>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void attempt(() => onArrival.keeper.store(changedFrom(onArrival.defaults, values))),
      }),
    [subscribe, onArrival],
  );
  return form;
}
