import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { advance } from '@/components/scan/advance';
import { Button } from '@/components/ui/controls/Button';
import { ButtonRow } from '@/components/ui/controls/ButtonRow';
import { runTask } from '@/lib/features/feedback/tasks';
import { preparePageLater } from '@/lib/features/scan/ahead';
import { confirmAll, mayBeSure } from '@/lib/features/scan/confirming';
import type { DraftPage } from '@/lib/features/scan/draft';
import { currentDraft } from '@/lib/features/scan/draftStore';
import { confirmCrop } from '@/lib/features/scan/editing';
import type { Origin } from '@/lib/features/scan/nextStep';
import { captureOf } from '@/lib/features/scan/pageIds';
import { say } from '@/lib/i18n';

interface ConfirmButtonsProps {
  page: DraftPage;
  from?: Origin;
}

export function ConfirmButtons({ page: { id, isConfirmed }, from }: ConfirmButtonsProps) {
  // Settled on arrival, so that no button moves under the thumb.
  const [othersWait] = useState(
    () => !from && mayBeSure(currentDraft()).some((other) => captureOf(other.id) !== captureOf(id)),
  );
  const close = () => advance({ type: 'cropClosed', pageId: id, from });

  async function confirm() {
    if (!isConfirmed) await confirmCrop(id);
    if (!from) await preparePageLater(id);
    await close();
  }

  if (!othersWait) return <Button label={say('crop.confirm')} icon="check" onPress={confirm} />;
  return (
    <ButtonRow
      buttons={[
        { kind: 'plain', label: say('crop.confirm'), onPress: confirm, style: styles.narrow },
        {
          icon: 'check-all',
          label: say('crop.confirmAll'),
          // After Cancel, Crop opens on the photo that it had got to.
          onPress: () => runTask(say('crop.confirming'), (job) => confirmAll(id, job)).finally(close),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  narrow: { flexGrow: 0 },
});
