import { say } from '@/lib/i18n';
import { PAGE_SIZES, QUALITIES } from '@/lib/pdf/options';

export const PAGE_SIZE_CHOICES = PAGE_SIZES.map((value) => ({
  value,
  label: say(`export.pageSize.${value}`),
}));

export const QUALITY_CHOICES = QUALITIES.map((value) => ({ value, label: say(`export.quality.${value}`) }));
