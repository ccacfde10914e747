import { Banner } from '@/components/ui/content/Banner';
import { Card } from '@/components/ui/content/Card';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import type { ReadableElsewhere } from '@/lib/features/documents/protection';
import { say } from '@/lib/i18n';
import { formatNames } from '@/lib/i18n/format';

interface ReadableElsewhereFieldsProps {
  elsewhere: ReadableElsewhere;
  includesCopies: boolean;
  onChange(includesCopies: boolean): void;
}

/** Goes under a saved document's new password: what becomes of its content elsewhere in the library. */
export function ReadableElsewhereFields({
  elsewhere,
  includesCopies,
  onChange,
}: ReadableElsewhereFieldsProps) {
  const { copies, original, hasUnsavedText } = elsewhere;
  return (
    <>
      {copies.length > 0 && (
        <Card>
          <SwitchRow
            label={say('protect.copies')}
            detail={formatNames(copies.map(({ name }) => name))}
            value={includesCopies}
            onChange={onChange}
          />
        </Card>
      )}
      {original && <Banner tone="info" text={say('protect.originalStays', { name: original.name })} />}
      {hasUnsavedText && <Banner tone="warning" text={say('protect.textGoes')} />}
    </>
  );
}
