import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/content/Banner';
import { Card } from '@/components/ui/content/Card';
import { Label } from '@/components/ui/content/Label';
import { LoadFailure } from '@/components/ui/content/LoadFailure';
import { Button } from '@/components/ui/controls/Button';
import { ChipsField } from '@/components/ui/controls/Chips';
import { present } from '@/components/ui/overlays/present';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Cancelled, describeError } from '@/lib/errors';
import {
  COMPRESS_TARGETS,
  compressDocument,
  type CompressTarget,
} from '@/lib/features/documents/compression';
import { hasOriginals } from '@/lib/features/documents/documents';
import { openForRewriting, type OpenedPdf } from '@/lib/features/documents/reading';
import type { Tone } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { say } from '@/lib/i18n';
import { formatSize } from '@/lib/i18n/format';
import { JPEG_QUALITY, QUALITIES, type Quality } from '@/lib/pdf/options';
import { COMPRESSION_DPI } from '@/lib/pdf/rules';
import type { Document } from '@/lib/storage/records';
import { SPACE } from '@/lib/theme/metrics';

import { askPassword } from './askPassword';
import { mayDropOriginals } from './editPages';
import { useSizeEstimate } from './useSizeEstimate';

const LEVEL_CHOICES = QUALITIES.map((value) => ({ value, label: say(`compress.level.${value}`) }));
const TARGET_CHOICES = COMPRESS_TARGETS.map((value) => ({ value, label: say(`compress.target.${value}`) }));

interface FigureProps {
  name: string;
  value: string;
}

function Figure({ name, value }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Label color="secondaryText">{name}</Label>
      <Label preset="strong">{value}</Label>
    </View>
  );
}

interface CompressSheetProps {
  opened: OpenedPdf;
  isEditable: boolean;
  close(): void;
}

function CompressSheet({ opened, isEditable, close }: CompressSheetProps) {
  const [level, setLevel] = useState<Quality>('medium');
  const [target, setTarget] = useState<CompressTarget>('copy');
  const [outcome, setOutcome] = useState<{ tone: Tone; text: string; newSize?: number }>();
  const estimate = useSizeEstimate(opened, level);
  const { sizeBytes, spaceBytes } = opened.document;
  const dropsOriginals = target === 'replace' && isEditable;

  async function run() {
    try {
      if (dropsOriginals && !(await mayDropOriginals(opened.document))) return;
      const result = await runTask(say('compress.working'), (job) =>
        compressDocument(opened, level, target, job),
      );
      if (!result) setOutcome({ tone: 'info', text: say('compress.minimum') });
      else
        setOutcome({
          tone: 'success',
          text: say('common.saved', { name: result.name }),
          newSize: result.sizeBytes,
        });
    } catch (error) {
      if (!(error instanceof Cancelled)) setOutcome({ tone: 'error', text: describeError(error) });
    }
  }

  const newSize = outcome?.newSize;
  return (
    <Sheet title={say('tools.compress')} onClose={close}>
      {!newSize && (
        <>
          <ChipsField
            label={say('compress.level')}
            choices={LEVEL_CHOICES}
            value={level}
            onChange={setLevel}
          />
          <Label preset="caption" color="secondaryText">
            {say('compress.levelDetail', { quality: JPEG_QUALITY[level], dpi: COMPRESSION_DPI[level] })}
          </Label>
          {!opened.isSigned && (
            <ChipsField
              label={say('compress.target')}
              choices={TARGET_CHOICES}
              value={target}
              onChange={setTarget}
            />
          )}
        </>
      )}
      {opened.isSigned && <Banner tone="warning" text={say('compress.signed')} />}
      {dropsOriginals && !newSize && <Banner tone="warning" text={say('compress.dropsOriginals')} />}
      <Card style={styles.figures}>
        <Figure name={say(newSize ? 'compress.before' : 'compress.current')} value={formatSize(sizeBytes)} />
        {spaceBytes !== null && <Figure name={say('compress.space')} value={formatSize(spaceBytes)} />}
        {newSize && <Figure name={say('compress.newSize')} value={formatSize(newSize)} />}
        {newSize && dropsOriginals && spaceBytes !== null && (
          <Figure name={say('compress.freed')} value={formatSize(spaceBytes - newSize)} />
        )}
        {!newSize && !estimate.isError && (
          <Figure
            name={say('compress.estimate')}
            value={estimate.data ? formatSize(estimate.data) : say('compress.estimating')}
          />
        )}
      </Card>
      {!outcome && estimate.isError && <LoadFailure error={estimate.error} onRetry={estimate.refetch} />}
      {outcome && <Banner tone={outcome.tone} text={outcome.text} />}
      {newSize ? (
        <Button label={say('compress.done')} onPress={close} />
      ) : (
        <Button icon="zip-box-outline" label={say('compress.action')} onPress={run} />
      )}
    </Sheet>
  );
}

export async function compress(document: Document, knownPassword?: string): Promise<void> {
  const password = document.isProtected ? (knownPassword ?? (await askPassword(document))) : undefined;
  const opened = await runTask(say('viewer.opening'), (job) => openForRewriting(document, password, job));
  const isEditable = await hasOriginals(document.id);
  await present((close) => <CompressSheet opened={opened} isEditable={isEditable} close={close} />);
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.m, padding: SPACE.l },
  figure: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
});
