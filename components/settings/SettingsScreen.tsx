import { StyleSheet } from 'react-native';

import { PAGE_SIZE_CHOICES, QUALITY_CHOICES } from '@/components/export/choices';
import { Banner } from '@/components/ui/content/Banner';
import { Card } from '@/components/ui/content/Card';
import { Section } from '@/components/ui/content/Section';
import { ChipsField } from '@/components/ui/controls/Chips';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ScreenFrame } from '@/components/ui/frames/ScreenFrame';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { changeSettings, useStoredSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';
import { GUTTER, SPACE } from '@/lib/theme/metrics';

export function SettingsScreen() {
  const settings = useStoredSettings();
  return (
    <ScreenFrame title={say('common.settings')} subtitle={say('settings.subtitle')} icon="cog-outline">
      <ScrollBody>
        <Section title={say('settings.scanning')}>
          <Card>
            <SwitchRow
              label={say('settings.autoBoost')}
              detail={say('settings.autoBoostDetail')}
              icon="auto-fix"
              accent={ACCENTS.violet}
              value={settings.autoBoost}
              onChange={(autoBoost) => changeSettings({ autoBoost })}
            />
            <SwitchRow
              label={say('settings.torch')}
              detail={say('settings.torchDetail')}
              icon="flashlight"
              accent={ACCENTS.amber}
              value={settings.torchDefault}
              onChange={(torchDefault) => changeSettings({ torchDefault })}
            />
          </Card>
        </Section>
        <Section title={say('settings.export')}>
          <Card style={styles.choices}>
            <ChipsField
              label={say('settings.pageSize')}
              choices={PAGE_SIZE_CHOICES}
              value={settings.defaultPageSize}
              onChange={(defaultPageSize) => changeSettings({ defaultPageSize })}
            />
            <ChipsField
              label={say('settings.quality')}
              choices={QUALITY_CHOICES}
              value={settings.defaultQuality}
              onChange={(defaultQuality) => changeSettings({ defaultQuality })}
            />
          </Card>
        </Section>
        <Section title={say('settings.privacy')}>
          <Banner tone="info" text={say('settings.noBackup')} />
        </Section>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  choices: { gap: GUTTER, padding: SPACE.l },
});
