import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/Chips';
import { FormText } from '@/components/FormText';
import { ScreenFrame } from '@/components/ScreenFrame';
import { FormBody } from '@/components/ScrollBody';
import { PASSWORD_INPUT } from '@/components/TextField';
import { useDraftForm } from '@/hooks/useDraftForm';
import { browseFolder } from '@/lib/features/documents/browsing';
import { exportRule, type ExportChoices } from '@/lib/features/documents/exportChoices';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { say } from '@/lib/i18n';
import type { Job } from '@/lib/job';
import { DOCUMENT_FORMATS, type Document } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

import { PAGE_SIZE_CHOICES, QUALITY_CHOICES } from './choices';
import { PlaceFields } from './PlaceFields';

const FORMAT_CHOICES = DOCUMENT_FORMATS.map((value) => ({ value, label: say(`export.format.${value}`) }));
const PAPER_CHOICES = PAGE_SIZE_CHOICES.filter(({ value }) => value !== 'Fit');

interface ExportFormProps {
  subtitle: string;
  initial: ExportChoices;
  /** Text has no format, quality or "Fit to image" to choose. */
  hasImages: boolean;
  /** Shown once a password is typed. */
  passwordCaveat?: string;
  save(choices: ExportChoices, job: Job): Promise<Document>;
}

export function ExportForm({ subtitle, initial, hasImages, passwordCaveat, save }: ExportFormProps) {
  const { control, handleSubmit, setValue } = useDraftForm(exportRule, initial);
  const [folderId, categoryId, format, pageSize, quality, password, confirmation] = useWatch({
    control,
    name: ['folderId', 'categoryId', 'format', 'pageSize', 'quality', 'password', 'confirmation'],
  });

  function changeFormat(chosen: Document['format']) {
    setValue('format', chosen);
    // A hidden field must not block Save, or promise what images cannot keep.
    if (chosen === 'images')
      for (const name of ['header', 'password', 'confirmation'] as const) setValue(name, '');
  }

  async function submit(choices: ExportChoices) {
    const document = await runTask(say('common.saving'), (job) => save(choices, job));
    browseFolder(document.folderId);
    notify('success', say('common.saved', { name: document.name }));
    router.dismissTo('/');
  }

  return (
    <ScreenFrame
      title={say('export.title')}
      subtitle={subtitle}
      icon="file-export-outline"
      accent={ACCENTS.red}
      footer={
        <Button icon="content-save-outline" label={say('common.save')} onPress={handleSubmit(submit)} />
      }
    >
      <FormBody>
        <FormText control={control} name="name" label={say('common.name')} selectTextOnFocus />
        <PlaceFields folderId={folderId} categoryId={categoryId} onChange={setValue} />
        {hasImages && (
          <>
            <ChipsField
              label={say('export.format')}
              choices={FORMAT_CHOICES}
              value={format}
              onChange={changeFormat}
            />
            <ChipsField
              label={say('export.quality')}
              choices={QUALITY_CHOICES}
              value={quality}
              onChange={(value) => setValue('quality', value)}
            />
          </>
        )}
        {format === 'pdf' && (
          <>
            <ChipsField
              label={say('export.pageSize')}
              choices={hasImages ? PAGE_SIZE_CHOICES : PAPER_CHOICES}
              value={pageSize}
              onChange={(value) => setValue('pageSize', value)}
            />
            <FormText
              control={control}
              name="header"
              label={say('export.header')}
              hint={say('export.headerHint')}
            />
            <FormText control={control} name="password" label={say('export.password')} {...PASSWORD_INPUT} />
          </>
        )}
        {(password !== '' || confirmation !== '') && (
          <>
            <FormText
              control={control}
              name="confirmation"
              label={say('password.confirm')}
              {...PASSWORD_INPUT}
            />
            <Banner tone="warning" text={say('password.warning')} />
            {passwordCaveat && <Banner tone="info" text={passwordCaveat} />}
          </>
        )}
      </FormBody>
    </ScreenFrame>
  );
}
