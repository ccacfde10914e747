import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { advance } from '@/components/scan/advance';
import { leaveScan } from '@/components/scan/leaving';
import { PageThumbnail } from '@/components/scan/pages/PageThumbnail';
import { ScanFrame } from '@/components/scan/ScanFrame';
import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Label } from '@/components/ui/content/Label';
import { Button } from '@/components/ui/controls/Button';
import { ChipsField } from '@/components/ui/controls/Chips';
import { FormText } from '@/components/ui/controls/FormText';
import { Tappable } from '@/components/ui/controls/Tappable';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { useDraft } from '@/hooks/useDraft';
import { useKeptForm } from '@/hooks/useKeptForm';
import { notify } from '@/lib/features/feedback/notices';
import { runTask } from '@/lib/features/feedback/tasks';
import { setAwaitsBack } from '@/lib/features/scan/capture';
import { draftForm } from '@/lib/features/scan/draftForm';
import { cardRule, saveCard, type CardChoices } from '@/lib/features/wallet/cards';
import { say } from '@/lib/i18n';
import { WALLET_CARD_KINDS, SIDES } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';
import { SPACE } from '@/lib/theme/metrics';

import { BANK_CARD_RATIO, describeCardType } from './cardTypes';

const TYPE_CHOICES = WALLET_CARD_KINDS.map((value) => ({ value, ...describeCardType(value) }));

async function save(choices: CardChoices) {
  await runTask(say('common.saving'), (job) => saveCard(choices, job));
  notify('success', say('common.saved', { name: choices.name }));
  router.dismissTo('/wallet');
}

export function NewCardScreen() {
  const pages = useDraft()?.pages;
  const { control, handleSubmit, setValue } = useKeptForm<CardChoices>(
    cardRule,
    { name: '', type: 'id' },
    draftForm,
  );
  const type = useWatch({ control, name: 'type' });
  if (!pages) return null;

  return (
    <ScanFrame
      title={say('wallet.newCard')}
      subtitle={say('wallet.newCardSubtitle')}
      icon="card-plus-outline"
      accent={ACCENTS.indigo}
      onBack={leaveScan}
      footer={<Button icon="content-save-outline" label={say('common.save')} onPress={handleSubmit(save)} />}
    >
      <ScrollBody>
        <View style={styles.sides}>
          {pages.map((page, index) => {
            const side = say(`common.side.${SIDES[index]}`);
            return (
              <Card key={page.id} style={styles.side}>
                <Tappable
                  label={say('wallet.recrop', { side })}
                  onPress={() => advance({ type: 'recrop', pageId: page.id })}
                >
                  <PageThumbnail page={page} aspectRatio={BANK_CARD_RATIO} />
                  <View style={styles.caption}>
                    <Label preset="control">{side}</Label>
                    <Icon name="crop" size={18} />
                  </View>
                </Tappable>
              </Card>
            );
          })}
          {pages.length === 1 && (
            <Button
              kind="add"
              label={say('wallet.addBack')}
              onPress={() => setAwaitsBack(true).then(() => advance({ type: 'openCamera' }))}
              style={styles.side}
            />
          )}
        </View>
        <FormText control={control} name="name" label={say('common.name')} />
        <ChipsField
          label={say('wallet.type')}
          choices={TYPE_CHOICES}
          value={type}
          onChange={(value) => setValue('type', value)}
        />
      </ScrollBody>
    </ScanFrame>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-between' },
  side: { width: '48%' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: SPACE.l },
});
