import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { EditCrop } from '@/components/scan/crop/useCropHistory';
import type { CropPhoto } from '@/components/scan/crop/useCropPhoto';
import type { LiveCrop } from '@/components/scan/crop/useLiveCrop';
import { Label } from '@/components/ui/content/Label';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import type { CropStep, DraftPage } from '@/lib/features/scan/draft';
import { say } from '@/lib/i18n';
import { GUTTER, SPACE } from '@/lib/theme/metrics';
import { TYPE } from '@/lib/theme/type';

import { aboutCurves, adviceFor } from './advice';
import { FlatPreview, PREVIEW } from './FlatPreview';

/** Two of advice and the switch's two. A row that grew with its text would resize the photo under a finger. */
const LINES = 4;

interface CropResultProps {
  page: DraftPage;
  photo: CropPhoto | undefined;
  live: LiveCrop;
  toCome: CropStep[];
  onEdit: EditCrop;
}

/** The row under the photo: the flattened page, what was found, and the switch for its curves. */
export function CropResult({ page, photo, live, toCome, onEdit }: CropResultProps) {
  const advice = adviceFor(page, toCome);
  const { fontScale } = useWindowDimensions();
  const height = LINES * TYPE.smallControl.lineHeight * fontScale + SPACE.m;
  return (
    <View style={[styles.row, { height }]}>
      <View style={PREVIEW}>{photo && <FlatPreview page={page} photo={photo} live={live} />}</View>
      <ScrollView
        style={styles.column}
        contentContainerStyle={styles.texts}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        <Label
          role="status"
          aria-live="polite"
          preset="smallControl"
          color={advice.isCalm ? 'secondaryText' : 'text'}
        >
          {advice.text}
        </Label>
        <SwitchRow
          compact
          label={say('crop.curves')}
          detail={aboutCurves(page, toCome)}
          value={page.flattensCurves}
          onChange={(flattensCurves) => onEdit({ flattensCurves })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    paddingHorizontal: GUTTER,
    marginBottom: SPACE.m,
    minHeight: PREVIEW.height,
    maxHeight: '36%',
  },
  column: { flex: 1, alignSelf: 'stretch' },
  texts: { flexGrow: 1, justifyContent: 'space-between' },
});
