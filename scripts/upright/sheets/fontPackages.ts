import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';

const named = (names: string) => names.split(/\s+/).map((name) => `fonts-${name}`);

/** Packages of Debian 12. The fit never sees those that are for scoring. */
export const FONT_PACKAGES = {
  fitting: named(`noto-core noto-cjk urw-base35 liberation2 dejavu-core crosextra-carlito open-sans
    roboto-unhinted cmu ebgaramond ocr-b inconsolata dotgothic16 unifont oxygen quicksand comic-neue
    tlwg-garuda-ttf tlwg-kinnari-ttf tlwg-loma-ttf hosny-amiri arphic-gbsn00lp ipafont-gothic bwht breip
    dancingscript dkg-handwriting ecolier-court humor-sans kaushanscript`),
  scoring: named(`crosextra-caladea cabin vollkorn jetbrains-mono paratype freefont-ttf gfs-didot blankenburg
    sil-scheherazade sil-harmattan nafees sil-ezra tlwg-norasi-ttf tlwg-waree-ttf tlwg-purisa-ttf lohit-deva
    sil-annapurna lohit-beng-bengali lohit-taml lohit-telu lohit-knda lohit-mlym lohit-gujr lohit-guru
    lohit-orya lklug-sinhala lao khmeros sil-padauk sil-abyssinica tibetan-machine wqy-microhei
    arphic-gkai00mp arphic-uming vlgothic kiloji nanum rufscript sjfonts kristi femkeklaver`).concat(
    'culmus',
  ),
};

/** A package's fonts. On first use it is fetched and unpacked into `folder`, and not installed. */
export function fontsOf(name: string, folder: string): string[] {
  const unpacked = join(folder, name);
  if (!existsSync(unpacked)) {
    const cwd = `${unpacked}.partial`;
    mkdirSync(cwd, { recursive: true });
    execFileSync('sh', ['-c', `apt-get download -qq ${name} && dpkg-deb -x *.deb .`], { cwd, stdio: 'pipe' });
    renameSync(cwd, unpacked);
  }
  return readdirSync(unpacked, { recursive: true, withFileTypes: true })
    .filter((file) => file.isFile() && /\.(ttf|otf|ttc)$/.test(file.name))
    .map((file) => join(file.parentPath, file.name))
    .sort();
}
