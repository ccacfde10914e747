import { ChooseDocumentScreen } from '@/components/tools/ChooseDocumentScreen';

export default function ProtectRoute() {
  return <ChooseDocumentScreen tool="protect" />;
}
