import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/content/Banner';
import { Button } from '@/components/ui/controls/Button';
import { FormText } from '@/components/ui/controls/FormText';
import { PASSWORD_INPUT } from '@/components/ui/controls/TextField';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { present, type Close } from '@/components/ui/overlays/present';
import { newPasswordRule } from '@/lib/features/documents/exportChoices';
import {
  findReadableElsewhere,
  protectDocument,
  type ReadableElsewhere,
} from '@/lib/features/documents/protection';
import { openForRewriting, type OpenedPdf } from '@/lib/features/documents/reading';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { say } from '@/lib/i18n';
import { formatNames } from '@/lib/i18n/format';
import type { Document } from '@/lib/storage/records';

import { mayDropOriginals } from './editPages';
import { ReadableElsewhereFields } from './ReadableElsewhereFields';

interface Answer {
  password: string;
  copies: Document[];
}

interface NewPasswordDialogProps {
  opened: OpenedPdf;
  elsewhere: ReadableElsewhere;
  close: Close<Answer>;
}

function NewPasswordDialog({ opened: { document, isSigned }, elsewhere, close }: NewPasswordDialogProps) {
  const { copies } = elsewhere;
  const [includesCopies, setIncludesCopies] = useState(true);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordRule),
    defaultValues: { password: '', confirmation: '' },
  });
  const submit = handleSubmit(({ password }) => close({ password, copies: includesCopies ? copies : [] }));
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
      {isSigned && <Banner tone="warning" text={say('protect.signed')} />}
      <FormText
        control={control}
        name="password"
        checkedWith="confirmation"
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
      <ReadableElsewhereFields
        elsewhere={elsewhere}
        includesCopies={includesCopies}
        onChange={setIncludesCopies}
      />
      {document.kind === 'note' && <Banner tone="info" text={say('export.noteStays')} />}
    </Dialog>
  );
}

function describeOutcome(saved: Document[], isSigned: boolean): string {
  const names = formatNames(saved.map(({ name }) => name));
  const outcome = say(saved.length > 1 ? 'protect.doneWithCopies' : 'protect.done', { names });
  return isSigned ? say('protect.doneUnsigned', { outcome }) : outcome;
}

export async function protect(document: Document): Promise<void> {
  if (!(await mayDropOriginals(document))) return;
  const opened = await runTask(say('viewer.opening'), () => openForRewriting(document));
  const elsewhere = await findReadableElsewhere(document);
  const answer = await present<Answer>((close) => (
    <NewPasswordDialog opened={opened} elsewhere={elsewhere} close={close} />
  ));
  if (!answer) return;
  const saved = await runTask(say('protect.working'), (job) =>
    protectDocument(opened, answer.password, answer.copies, job),
  );
  notify('success', describeOutcome(saved, opened.isSigned));
}
