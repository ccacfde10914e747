import type { TypedFields } from '@/lib/storage/records';

/** Where a form's typing is kept until it is saved. */
export interface FormKeeper {
  recall(): TypedFields;
  store(fields: TypedFields): Promise<void>;
}
