import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { advance } from '@/components/scan/advance';
import { finishCapturing } from '@/components/scan/confirming';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { Banner } from '@/components/ui/content/Banner';
import { Chips } from '@/components/ui/controls/Chips';
import { IconButton } from '@/components/ui/controls/IconButton';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { AlwaysDark } from '@/components/ui/frames/Themed';
import { useDraft } from '@/hooks/useDraft';
import { setSwitch } from '@/lib/features/camera/switches';
import { setCaptureMode } from '@/lib/features/scan/capture';
import { CAPTURE_MODES, MAX_PAGES, roomLeft, type Draft } from '@/lib/features/scan/draft';
import { useGallery } from '@/lib/features/scan/gallery';
import { say } from '@/lib/i18n';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

import { finishWithoutBack, openSettings } from './cameraActions';
import { NoCamera } from './NoCamera';
import { Prompt } from './Prompt';
import { ShutterRow } from './ShutterRow';
import { useCameraState } from './useCameraState';
import { useHandsFree } from './useHandsFree';
import { useInForeground } from './useInForeground';
import { useIntake } from './useIntake';
import { Viewfinder } from './Viewfinder';

const MODES = CAPTURE_MODES.map((value) => ({ value, label: say(`camera.mode.${value}`) }));

export function CameraScreen() {
  const draft = useDraft();
  // The screen keeps its last look while it slides away from a closed draft.
  const [shown, setShown] = useState(draft);
  if (draft && draft !== shown) setShown(draft);
  return <AlwaysDark>{shown && <Camera draft={shown} />}</AlwaysDark>;
}

function finishFor(draft: Draft, busy: boolean) {
  if (draft.retakeOf) return undefined;
  const isFull = roomLeft(draft) <= 0;
  const cameBack = draft.purpose === 'scan' && draft.pages.some((page) => page.isNew && page.isConfirmed);
  if (draft.awaitsBack && !isFull)
    return { label: say('camera.skip'), kind: 'plain', onPress: finishWithoutBack, disabled: busy } as const;
  if (draft.mode === 'batch' || isFull || cameBack)
    return {
      label: say('camera.done'),
      onPress: finishCapturing,
      disabled: busy || draft.pages.length === 0,
    };
}

function Camera({ draft }: { draft: Draft }) {
  const isFocused = useIsFocused();
  const inForeground = useInForeground();
  const handsFree = useHandsFree(draft);
  const { busyWith, shoot, shootLinedUp, pick } = useIntake(handsFree.isOn);
  // A photo that is on its way is still delivered in the background.
  const active = isFocused && (inForeground || busyWith === 'shutter');
  const { feed, problem, onState, tries, retry } = useCameraState(active);
  const galleryDenied = useGallery((state) => state.isDenied);
  const hasRoom = roomLeft(draft) > 0;
  const busy = busyWith !== undefined;
  const canAdd = hasRoom && !busy;
  const isScan = draft.purpose === 'scan';

  return (
    <ScanFrame
      title={say('camera.title')}
      subtitle={problem ? undefined : say(`camera.hint.${draft.purpose}`)}
      icon="camera-outline"
      // Leaving would stop the camera before it has delivered the photo.
      onBack={() => busyWith !== 'shutter' && advance({ type: 'backFromCamera' })}
      footer={
        <>
          {handsFree.isOffered && !problem && (
            <SwitchRow
              compact
              label={say('camera.handsFree')}
              detail={say('camera.handsFreeLine')}
              value={handsFree.isOn}
              onChange={(on) => setSwitch('handsFree', on)}
            />
          )}
          {isScan && (
            <View style={styles.modes}>
              <Chips
                label={say('camera.mode')}
                choices={MODES}
                value={draft.mode}
                onChange={(mode) => !busy && mode !== draft.mode && setCaptureMode(mode)}
              />
            </View>
          )}
          <ShutterRow
            gallery={{ onPress: pick, disabled: !canAdd || galleryDenied }}
            shutter={{ onPress: () => feed && shoot(feed), disabled: !canAdd || !feed }}
            isShooting={busyWith === 'shutter'}
            finish={finishFor(draft, busy)}
          />
        </>
      }
    >
      {isScan && !hasRoom && !busy && (
        <View style={styles.notice}>
          <Banner tone="warning" text={say('camera.full', { max: MAX_PAGES })} />
        </View>
      )}
      {galleryDenied && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            text={say('device.galleryDenied')}
            action={<IconButton icon="cog-outline" label={say('common.settings')} onPress={openSettings} />}
          />
        </View>
      )}
      <Viewfinder
        key={tries}
        draftId={draft.id}
        active={active}
        feed={feed}
        aiming={canAdd && !handsFree.isResting}
        covered={busyWith === 'gallery'}
        hidden={problem !== undefined}
        onState={onState}
        onLinedUp={handsFree.isOn ? shootLinedUp : undefined}
      />
      {problem && <NoCamera problem={problem} hasRoom={hasRoom} onRetry={retry} />}
      <Prompt
        draft={draft}
        handsFree={handsFree.isOn}
        isShooting={busyWith === 'shutter'}
        floating={!problem}
      />
    </ScanFrame>
  );
}

const styles = StyleSheet.create({
  modes: { alignItems: 'center' },
  notice: { paddingHorizontal: GUTTER, paddingVertical: SPACE.m },
});
