import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/controls/Button';
import { say } from '@/lib/i18n';

import { Dialog } from './Dialog';
import { present } from './present';

interface Question<Value> {
  title: string;
  message?: string;
  /** Shows what the question is about. */
  subject?: ReactNode;
  answers: { value: Value; label: string; kind?: ButtonProps['kind'] }[];
  cancelLabel?: string;
}

export function ask<const Value>({ title, message, subject, answers, cancelLabel }: Question<Value>) {
  return present<Value>((close) => (
    <Dialog
      title={title}
      message={message}
      buttons={
        <>
          {answers.map(({ value, label, kind }) => (
            <Button key={label} label={label} kind={kind} onPress={() => close(value)} />
          ))}
          <Button label={cancelLabel ?? say('common.cancel')} kind="plain" onPress={() => close()} />
        </>
      }
    >
      {subject}
    </Dialog>
  ));
}

export async function confirmRisk(
  title: string,
  message: string,
  label = say('common.delete'),
): Promise<boolean> {
  return (await ask({ title, message, answers: [{ value: true, label, kind: 'danger' }] })) ?? false;
}
