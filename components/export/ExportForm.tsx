import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/content/Banner';
import { Button } from '@/components/ui/controls/Button';
import { ChipsField } from '@/components/ui/controls/Chips';
import { FormText } from '@/components/ui/controls/FormText';
import { PASSWORD_INPUT } from '@/components/ui/controls/TextField';
import { ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { confirmRisk } from '@/components/ui/overlays/ask';
import { useKeptForm } from '@/hooks/useKeptForm';
import { browseFolder } from '@/lib/features/documents/browsing';
import { exportRule, whyUnprotected, type ExportChoices } from '@/lib/features/documents/exportChoices';
import { runTask } from '@/lib/features/feedback/tasks';
import type { FormKeeper } from '@/lib/features/formKeeper';
import { say } from '@/lib/i18n';
import type { Job } from '@/lib/job';
import { DOCUMENT_FORMATS, type Document } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

import { announceSaved } from './announceSaved';
import { PAGE_SIZE_CHOICES, QUALITY_CHOICES } from './choices';
import { FillPageField } from './FillPageField';
import { PlaceFields } from './PlaceFields';

const FORMAT_CHOICES = DOCUMENT_FORMATS.map((value) => ({ value, label: say(`export.format.${value}`) }));
const PAPER_CHOICES = PAGE_SIZE_CHOICES.filter(({ value }) => value !== 'Fit');

interface ExportFormProps {
  subtitle: string;
  initial: ExportChoices;
  keeper: FormKeeper;
  /** Text has no format, quality or "Fit to image" to choose. */
  hasImages: boolean;
  /** Shown once a password is typed. */
  passwordCaveat?: ReactNode;
  save(choices: ExportChoices, job: Job): Promise<Document>;
}

async function acceptsUnprotected(choices: ExportChoices): Promise<boolean> {
  const reason = whyUnprotected(choices);
  if (!reason) return true;
  const title = say(`export.unprotected.${reason}`);
  return confirmRisk(title, say(`export.unprotected.${reason}Line`), say('export.saveUnprotected'));
}

export function ExportForm({ subtitle, initial, keeper, hasImages, passwordCaveat, save }: ExportFormProps) {
  const { control, handleSubmit, setValue } = useKeptForm(exportRule, initial, keeper);
  const [folderId, categoryId, format, pageSize, quality, password, confirmation, hadPassword] = useWatch({
    control,
    name: [
      'folderId',
      'categoryId',
      'format',
      'pageSize',
      'quality',
      'password',
      'confirmation',
      'hadPassword',
    ],
  });
  const hasPassword = format === 'pdf' && (password !== '' || confirmation !== '');

  async function submit(choices: ExportChoices) {
    if (!(await acceptsUnprotected(choices))) return;
    const document = await runTask(say('common.saving'), (job) => save(choices, job));
    browseFolder(document.folderId);
    announceSaved(document);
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
      <ScrollBody>
        <FormText control={control} name="name" label={say('common.name')} selectTextOnFocus />
        <PlaceFields folderId={folderId} categoryId={categoryId} onChange={setValue} />
        {hasImages && (
          <>
            <ChipsField
              label={say('export.format')}
              choices={FORMAT_CHOICES}
              value={format}
              onChange={(value) => setValue('format', value)}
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
            {hasImages && <FillPageField control={control} />}
            <FormText
              control={control}
              name="header"
              label={say('export.header')}
              hint={say('export.headerHint')}
            />
            <FormText
              control={control}
              name="password"
              checkedWith="confirmation"
              label={say('export.password')}
              {...PASSWORD_INPUT}
            />
            {hadPassword && !hasPassword && <Banner tone="warning" text={say('export.retypePassword')} />}
          </>
        )}
        {hasPassword && (
          <>
            <FormText
              control={control}
              name="confirmation"
              checkedWith="password"
              label={say('password.confirm')}
              {...PASSWORD_INPUT}
            />
            <Banner tone="warning" text={say('password.warning')} />
            {passwordCaveat}
          </>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
