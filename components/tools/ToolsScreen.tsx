import { IconTile } from '@/components/ui/content/IconTile';
import { Row } from '@/components/ui/content/Row';
import { Section } from '@/components/ui/content/Section';
import { ScrollBody } from '@/components/ui/frames/ScrollBody';
import { TabFrame } from '@/components/ui/frames/TabFrame';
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
