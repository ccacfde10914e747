import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { P12Signer, PDF } from '@libpdf/core';

async function inFolder(work) {
  const cwd = mkdtempSync(join(tmpdir(), 'flatleaf-signing-'));
  try {
    return await work(cwd);
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** The PDF with a real signature, by a certificate made for the purpose. */
export const signed = (pdf) =>
  inFolder(async (cwd) => {
    const openssl = (line) => execFileSync('openssl', line.split(' '), { cwd, stdio: 'pipe' });
    openssl('req -x509 -newkey rsa:2048 -nodes -subj /CN=Test -keyout key -out certificate');
    openssl('pkcs12 -export -inkey key -in certificate -passout pass:test -out signer');
    const signer = await P12Signer.create(new Uint8Array(readFileSync(join(cwd, 'signer'))), 'test');
    return (await (await PDF.load(pdf)).sign({ signer })).bytes;
  });

/** Poppler's verdict on each signature that the PDF holds. */
export const signatureVerdicts = (pdf, password = '') =>
  inFolder((cwd) => {
    writeFileSync(join(cwd, 'a.pdf'), pdf);
    const { stdout } = spawnSync('pdfsig', ['-nocert', '-upw', password, 'a.pdf'], { cwd, encoding: 'utf8' });
    return [...stdout.matchAll(/Signature Validation: (.*)/g)].map(([, verdict]) => verdict);
  });
