import { spawnSync } from 'node:child_process';

import { Component, createElement } from 'react';

interface NativePdfViewProps {
  path: string;
  password: string;
  onChange(event: { nativeEvent: { message: string } }): void;
}

/** The native view under react-native-pdf, with poppler as its reader. Find it by the test ID `pdf`. */
export class NativePdfView extends Component<NativePdfViewProps> {
  // Only on mount: iOS does not open the file again for a new password.
  componentDidMount() {
    const { path, password, onChange } = this.props;
    const send = (message: string) => onChange({ nativeEvent: { message } });
    const { stdout, stderr } = spawnSync('pdfinfo', ['-upw', password, path], { encoding: 'utf8' });
    const pages = /^Pages:\s+(\d+)/m.exec(stdout)?.[1];
    if (!pages)
      return send(
        /password/.test(stderr) ? 'error|Password required or incorrect password.' : 'error|Load pdf failed.',
      );
    send(`loadComplete|${pages}|595|842|[]`);
    send(`pageChanged|1|${pages}`);
  }

  render() {
    return createElement('NativePdfView', { testID: 'pdf', ...this.props });
  }
}
