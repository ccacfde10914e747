import type { IconName } from '@/components/ui/content/Icon';
import { say } from '@/lib/i18n';
import type { WalletCard } from '@/lib/storage/records';

const ICONS: Record<WalletCard['type'], IconName> = {
  id: 'card-account-details-outline',
  licence: 'car-outline',
  certificate: 'certificate-outline',
  degree: 'school-outline',
  other: 'card-text-outline',
};

export const describeCardType = (type: WalletCard['type']) => ({
  icon: ICONS[type],
  label: say(`wallet.type.${type}`),
});

export const BANK_CARD_RATIO = 85.6 / 54;
