import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/Chips';
import { PAGE_SIZE_CHOICES, QUALITY_CHOICES } from '@/components/export/choices';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';
import { changeSettings, useSettings } from '@/lib/features/settings/settings';
import { say } from '@/lib/i18n';
import { ACCENTS } from '@/lib/theme/colors';
import { GUTTER } from '@/lib/theme/metrics';

import { SwitchRow } from '@/components/SwitchRow';

export function SettingsScreen() {
  const settings = useSettings();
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
  choices: { gap: GUTTER, padding: 12 },
});
