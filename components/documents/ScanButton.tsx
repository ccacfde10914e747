import { beginCapture } from '@/components/scan/entering';
import { Button } from '@/components/ui/controls/Button';
import { say } from '@/lib/i18n';

export function ScanButton() {
  return <Button icon="camera-outline" label={say('scan.action')} onPress={() => beginCapture('scan')} />;
}
