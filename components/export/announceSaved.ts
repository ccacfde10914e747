import { share } from '@/components/documents/documentActions';
import { UserError } from '@/lib/errors';
import { getDocument } from '@/lib/features/documents/documents';
import { notify } from '@/lib/features/feedback/notices';
import { say } from '@/lib/i18n';
import type { Document } from '@/lib/storage/records';

/** The document may have been renamed or deleted under the banner. */
async function shareAsItIsNow(id: string): Promise<void> {
  const document = await getDocument(id);
  if (!document) throw new UserError(say('common.goneLine'));
  await share(document);
}

export const announceSaved = ({ id, name }: Document) =>
  notify('success', say('common.saved', { name }), {
    label: say('share.action'),
    'aria-label': say('share.named', { name }),
    onPress: () => shareAsItIsNow(id),
  });
