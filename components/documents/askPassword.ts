import { PASSWORD_INPUT } from '@/components/ui/controls/TextField';
import { askText } from '@/components/ui/overlays/askText';
import { Cancelled } from '@/lib/errors';
import { checkPassword } from '@/lib/features/documents/reading';
import { runTask } from '@/lib/features/feedback/tasks';
import { say } from '@/lib/i18n';
import type { Document } from '@/lib/storage/records';

/** Asks until the password is right. Backing out cancels whatever needed it. */
export async function askPassword(document: Document): Promise<string> {
  const password = await askText({
    title: say('password.enter'),
    message: say('password.enterFor', { name: document.name }),
    field: { label: say('password.label'), ...PASSWORD_INPUT },
    submitLabel: say('password.open'),
    submit: (typed) => runTask(say('password.checking'), () => checkPassword(document, typed)),
  });
  if (password === undefined) throw new Cancelled();
  return password;
}
