import { useRef, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { TextField, type TextFieldProps } from '@/components/ui/controls/TextField';
import { Cancelled, describeError } from '@/lib/errors';
import { say } from '@/lib/i18n';

import { Dialog } from './Dialog';
import { present, type Close } from './present';

interface TextQuestion<Result> {
  title: string;
  message?: string;
  field: TextFieldProps;
  submitLabel: string;
  /** Acts on the text. If it throws, its message shows beside the field and the dialog stays. */
  submit(text: string): Promise<Result>;
  /** More controls, under the field. */
  children?: ReactNode;
}

interface TextDialogProps<Result> extends TextQuestion<Result> {
  close: Close<Result>;
}

export function TextDialog<Result>({
  title,
  message,
  field,
  submitLabel,
  submit,
  children,
  close,
}: TextDialogProps<Result>) {
  const { defaultValue = '', ...input } = field;
  const [text, setText] = useState(defaultValue);
  const [error, setError] = useState<string>();
  const sending = useRef(false);

  async function send() {
    if (sending.current) return;
    sending.current = true;
    try {
      close(await submit(text));
    } catch (failure) {
      if (!(failure instanceof Cancelled)) setError(describeError(failure));
    } finally {
      sending.current = false;
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      buttons={
        <>
          <Button label={submitLabel} onPress={send} />
          <Button label={say('common.cancel')} kind="plain" onPress={() => close()} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={send}
        error={error}
        {...input}
      />
      {children}
    </Dialog>
  );
}

export function askText<Result>(question: TextQuestion<Result>): Promise<Result | undefined> {
  return present<Result>((close) => <TextDialog {...question} close={close} />);
}

export function askName(title: string, current: string, submit: (name: string) => Promise<unknown>) {
  const field = { label: say('common.name'), defaultValue: current };
  return askText({ title, field, submitLabel: say('common.save'), submit });
}
