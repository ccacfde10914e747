import { setStringAsync } from 'expo-clipboard';

import { UserError } from '@/lib/errors';
import { say } from '@/lib/i18n';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new UserError(say('device.copyFailed'));
}
