import { useController, type Control } from 'react-hook-form';

import { Card } from '@/components/ui/content/Card';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import type { ExportChoices } from '@/lib/features/documents/exportChoices';
import { changeSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';

/** The next scan starts with the switch as it is left here. */
export function FillPageField({ control }: { control: Control<ExportChoices> }) {
  const { field } = useController({ control, name: 'fillPage' });

  function change(fillPage: boolean) {
    field.onChange(fillPage);
    return changeSettings({ fillPage });
  }

  return (
    <Card>
      <SwitchRow
        label={say('export.fillPage')}
        detail={say('export.fillPageDetail')}
        value={field.value}
        onChange={change}
      />
    </Card>
  );
}
