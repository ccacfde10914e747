import { useState } from 'react';

import { ChipsField } from '@/components/ui/controls/Chips';
import { TextDialog } from '@/components/ui/overlays/askText';
import { present, type Close } from '@/components/ui/overlays/present';
import { saveCategory } from '@/lib/features/organise/categories';
import { say } from '@/lib/i18n';
import type { Category } from '@/lib/storage/records';
import { ACCENTS } from '@/lib/theme/colors';

const COLOR_CHOICES = (Object.keys(ACCENTS) as (keyof typeof ACCENTS)[]).map((name) => ({
  value: ACCENTS[name],
  label: say(`category.color.${name}`),
  icon: 'circle' as const,
  accent: ACCENTS[name],
}));

interface CategoryDialogProps {
  category?: Category;
  close: Close<string>;
}

function CategoryDialog({ category, close }: CategoryDialogProps) {
  const [color, setColor] = useState(category?.color ?? ACCENTS.sky);
  return (
    <TextDialog
      title={say(category ? 'category.edit' : 'category.new')}
      field={{ label: say('common.name'), defaultValue: category?.name }}
      submitLabel={say('common.save')}
      submit={(name) => saveCategory({ id: category?.id, name, color })}
      close={close}
    >
      <ChipsField label={say('category.color')} choices={COLOR_CHOICES} value={color} onChange={setColor} />
    </TextDialog>
  );
}

/** Edits a category or makes a new one, and resolves with its id. */
export const askCategory = (category?: Category) =>
  present<string>((close) => <CategoryDialog category={category} close={close} />);
