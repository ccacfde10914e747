import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormText } from '@/components/FormText';
import { Dialog } from '@/components/overlays/Dialog';
import { present, type Close } from '@/components/overlays/present';
import { PASSWORD_INPUT } from '@/components/TextField';
import { newPasswordRule } from '@/lib/features/documents/exportChoices';
import { protectDocument } from '@/lib/features/documents/protection';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { say } from '@/lib/i18n';
import type { Document } from '@/lib/storage/records';

interface NewPasswordDialogProps {
  document: Document;
  close: Close<string>;
}

function NewPasswordDialog({ document, close }: NewPasswordDialogProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordRule),
    defaultValues: { password: '', confirmation: '' },
  });
  const submit = handleSubmit(({ password }) => close(password));
  return (
    <Dialog
      title={say('protect.title')}
      message={say('password.warning')}
      buttons={
        <>
          <Button icon="lock-outline" label={say('protect.action')} onPress={submit} />
          <Button kind="plain" label={say('common.cancel')} onPress={() => close()} />
        </>
      }
    >
      <FormText
        control={control}
        name="password"
        label={say('password.label')}
        autoFocus
        {...PASSWORD_INPUT}
      />
      <FormText
        control={control}
        name="confirmation"
        label={say('password.confirm')}
        onSubmitEditing={() => void submit()}
        {...PASSWORD_INPUT}
      />
      {document.kind === 'note' && <Banner tone="info" text={say('export.noteStays')} />}
    </Dialog>
  );
}

export async function protect(document: Document): Promise<void> {
  const password = await present<string>((close) => <NewPasswordDialog document={document} close={close} />);
  if (password === undefined) return;
  await runTask(say('protect.working'), (job) => protectDocument(document, password, job));
  notify('success', say('protect.done', { name: document.name }));
}
