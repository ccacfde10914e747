import { ChooseDocumentScreen } from '@/components/tools/ChooseDocumentScreen';

export default function CompressRoute() {
  return <ChooseDocumentScreen tool="compress" />;
}
