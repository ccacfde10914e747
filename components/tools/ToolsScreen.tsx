import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';
import { TabFrame } from '@/components/TabFrame';
import { say } from '@/lib/i18n';

import { useTools } from './tools';

const SECTIONS = [
  { title: 'tools.create', names: ['images', 'ocr', 'notes', 'importFile'] },
  { title: 'tools.manage', names: ['addPdf', 'compress', 'protect', 'organise'] },
] as const;

export function ToolsScreen() {
  const tools = useTools();
  return (
    <TabFrame title={say('tab.tools')}>
      <ScrollBody>
        {SECTIONS.map(({ title, names }) => (
          <Section key={title} title={say(title)}>
            {names.map((name) => {
              const { label, icon, accent, ...row } = tools[name];
              return (
                <Row key={name} leading={<IconTile icon={icon} accent={accent} />} title={label} {...row} />
              );
            })}
          </Section>
        ))}
      </ScrollBody>
    </TabFrame>
  );
}
