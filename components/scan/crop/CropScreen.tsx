import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { advance } from '@/components/scan/advance';
import { offerToDiscardPhoto } from '@/components/scan/leaving';
import { PageTurner } from '@/components/scan/PageTurner';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { ActionBar, type NamedAction } from '@/components/ui/controls/ActionBar';
import { Button } from '@/components/ui/controls/Button';
import { AlwaysDark } from '@/components/ui/frames/Themed';
import { ask } from '@/components/ui/overlays/ask';
import { setRetake } from '@/lib/features/scan/capture';
import { AUTOMATIC, isSameCropState } from '@/lib/features/scan/cropChoice';
import type { Draft, DraftPage } from '@/lib/features/scan/draft';
import { originalPath } from '@/lib/features/scan/draftFolder';
import { useDraftStore } from '@/lib/features/scan/draftStore';
import { restoreCrop } from '@/lib/features/scan/editing';
import type { Origin } from '@/lib/features/scan/nextStep';
import { isPiece } from '@/lib/features/scan/pageIds';
import { say } from '@/lib/i18n';
import { formatDetails } from '@/lib/i18n/format';
import { turnedRight } from '@/lib/imaging/edits';
import { FULL_FRAME } from '@/lib/imaging/geometry';

import { ConfirmButtons } from './ConfirmButtons';
import { CropEditor } from './CropEditor';
import { useCropHistory } from './useCropHistory';
import { useCropPhoto } from './useCropPhoto';

interface PageCropProps {
  page: DraftPage;
  path: string;
  subtitle: string;
  from?: Origin;
}

const placeInDraft = ({ pages, purpose }: Draft, page: DraftPage) =>
  formatDetails(
    purpose !== 'card' &&
      pages.length > 1 &&
      say('common.pageOf', { number: pages.indexOf(page) + 1, count: pages.length }),
    page.side !== null && say(`common.side.${page.side}`),
  );

const askAboutChanges = () =>
  ask({
    title: say('crop.changedTitle'),
    message: say('crop.changedMessage'),
    answers: [
      { value: 'keep', label: say('crop.keepChanges') },
      { value: 'discard', label: say('crop.discardChanges'), kind: 'danger' },
    ],
  });

function PageCrop({ page, path, subtitle, from }: PageCropProps) {
  const [onArrival] = useState(page);
  const photo = useCropPhoto(path);
  const newIds = useDraftStore(
    useShallow(({ draft }) => draft?.pages.filter(({ isNew }) => isNew).map(({ id }) => id) ?? []),
  );
  const { edit, undo, canUndo } = useCropHistory(page.id);
  const [shownRotation, setShownRotation] = useState(page.crop.rotation);
  // Rotate must not add to an automatic turn that the user has yet to see.
  const knownRotation = page.setByUser.rotation ? page.crop.rotation : shownRotation;

  async function backFromNewPhoto() {
    if (await offerToDiscardPhoto(page.id)) await advance({ type: 'photoDiscarded' });
  }

  async function backFromRecrop() {
    const answer = isSameCropState(page, onArrival) ? 'keep' : await askAboutChanges();
    if (answer === 'discard') await restoreCrop(page.id, onArrival);
    if (answer) await advance({ type: 'backFromCrop' });
  }

  const retake: NamedAction = {
    label: say('crop.retake'),
    icon: 'camera-retake-outline',
    // A full disk must not keep the camera from opening, or the retake would be left waiting.
    onPress: () => setRetake(page.id).finally(() => advance({ type: 'openCamera' })),
  };

  const footer = (
    <>
      <ActionBar
        actions={[
          !isPiece(page.id) && retake,
          { label: say('crop.undo'), icon: 'undo', onPress: undo, disabled: !canUndo },
          { label: say('crop.reset'), icon: 'auto-fix', onPress: () => edit(AUTOMATIC) },
          { label: say('crop.fullImage'), icon: 'fullscreen', onPress: () => edit({ corners: FULL_FRAME }) },
          {
            label: say('crop.rotate'),
            icon: 'rotate-right',
            onPress: () => edit({ rotation: turnedRight(knownRotation) }),
          },
        ]}
      />
      <ConfirmButtons page={page} from={from} />
    </>
  );

  return (
    <ScanFrame
      title={say('crop.title')}
      subtitle={subtitle}
      icon="crop"
      onBack={from || page.isConfirmed ? backFromRecrop : backFromNewPhoto}
      action={
        <PageTurner
          noun="photo"
          pageIds={newIds}
          pageId={page.id}
          onTurn={(pageId) => advance({ type: 'turnToPhoto', pageId, from })}
        />
      }
      footer={photo === null ? <Button {...retake} /> : footer}
    >
      <CropEditor page={page} photo={photo} onEdit={edit} onTurnShown={setShownRotation} />
    </ScanFrame>
  );
}

interface CropScreenProps {
  pageId: string;
  /** Absent for a photo that was just taken or picked. */
  from?: Origin;
}

export function CropScreen({ pageId, from }: CropScreenProps) {
  // Only this page's part of the draft, as the others change many times while they are worked out.
  const shown = useDraftStore(
    useShallow(({ draft }) => {
      const page = draft?.pages.find(({ id }) => id === pageId);
      return (
        draft && page && { page, path: originalPath(draft, pageId), subtitle: placeInDraft(draft, page) }
      );
    }),
  );
  return <AlwaysDark>{shown && <PageCrop key={pageId} {...shown} from={from} />}</AlwaysDark>;
}
