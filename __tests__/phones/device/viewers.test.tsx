import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { PDFDocument } from 'pdf-lib';
import { Linking, NativeModules } from 'react-native';
import { WebView } from 'react-native-webview';

import { filesIn, FOLDERS } from '@/__tests__/support/phone';
import { HtmlView } from '@/components/reader/HtmlView';
import { PdfView } from '@/components/viewer/PdfView';

describe('PdfView', () => {
  const wrapper = ({ children }) => <ThemeProvider value={DefaultTheme}>{children}</ThemeProvider>;
  const listeners = () => ({ onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() });
  const uriOf = (name: string) => new File(Paths.document, name).uri;

  beforeAll(async () => {
    const pdf = await PDFDocument.create();
    for (let page = 0; page < 3; page++) pdf.addPage();
    writeFileSync(join(FOLDERS.documents, 'plain.pdf'), await pdf.save());
    execFileSync('qpdf', ['--encrypt', 'abcd', 'abcd', '256', '--', 'plain.pdf', 'locked.pdf'], {
      cwd: FOLDERS.documents,
    });
  });

  it('counts the pages, and reports the current one from 0', async () => {
    const heard = listeners();
    render(<PdfView uri={uriOf('plain.pdf')} {...heard} />, { wrapper });
    fireEvent(await screen.findByTestId('pdf'), 'change', { nativeEvent: { message: 'pageChanged|3|3' } });
    expect(heard.onLoad.mock.calls).toEqual([[3]]);
    expect(heard.onPageChange.mock.calls).toEqual([[0], [2]]);
  });

  it('opens a protected file in place once the password is right', async () => {
    const heard = listeners();
    render(<PdfView uri={uriOf('locked.pdf')} password="nope" {...heard} />, { wrapper });
    await waitFor(() => expect(String(heard.onError.mock.lastCall)).toMatch('incorrect password'));
    screen.rerender(<PdfView uri={uriOf('locked.pdf')} password="abcd" {...heard} />);
    await waitFor(() => expect(heard.onLoad).toHaveBeenCalledWith(3));
    expect(screen.getByTestId('pdf').props.path).toBe(join(FOLDERS.documents, 'locked.pdf'));
    expect(filesIn('cache')).toEqual([]);
  });
});

describe('HtmlView', () => {
  it('shows the page with scripts off and a policy against requests', () => {
    render(<HtmlView html="<h1>Hello</h1>" />);
    const { javaScriptEnabled, source } = screen.UNSAFE_getByType(WebView).props;
    expect(javaScriptEnabled).toBe(false);
    expect(source.html).toMatch(/default-src 'none'.*<h1>Hello/s);
  });

  it.each([
    ['about:blank', true],
    ['http://127.0.0.1/page', false],
    ['mailto:someone@example.invalid', false],
  ])('answers a request for %s with %s, and hands it to no other app', (url, allowed) => {
    render(<HtmlView html="<p>Hello</p>" />);
    const native = screen.UNSAFE_root.find((node) => node.type === 'RNCWebView');
    native.props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 7 } });
    expect(NativeModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
      allowed,
      7,
    );
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });
});
