import { router } from 'expo-router';

import { confirmRisk } from '@/components/ui/overlays/ask';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { excerptOf } from '@/lib/features/names';
import { discardText, listUnsavedTexts, reopenText } from '@/lib/features/ocr/unsavedText';
import { say } from '@/lib/i18n';
import { formatDetails, formatTime } from '@/lib/i18n/format';
import type { UnsavedText } from '@/lib/storage/records';

import { UnsavedRow } from './UnsavedRow';

function resume(text: UnsavedText) {
  reopenText(text);
  router.navigate('/recognised');
}

async function discard({ id }: UnsavedText) {
  if (await confirmRisk(say('ocr.discardTitle'), say('common.cannotUndo'), say('common.discard')))
    await discardText(id);
}

/** A row for each OCR result that was left, or was open when the app closed. */
export function UnsavedTexts() {
  return useLibraryQuery(['unsavedTexts'], listUnsavedTexts)?.map((unsaved) => (
    <UnsavedRow
      key={unsaved.id}
      title={say('ocr.unsaved')}
      detail={formatDetails(formatTime(unsaved.createdAt), excerptOf(unsaved.text))}
      picturePath={null}
      onResume={() => resume(unsaved)}
      onDiscard={() => discard(unsaved)}
    />
  ));
}
