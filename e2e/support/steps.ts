import { readFileSync } from 'node:fs';

import { expect } from './test';

// Screens behind the front one stay in the page, so every lookup keeps to what the user can reach.
const reachable = (page, locator) =>
  locator.filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)'));

export const control = (page, role, name) => reachable(page, page.getByRole(role, { name, exact: true }));
export const button = (page, name) => control(page, 'button', name);
export const heading = (page, name) => control(page, 'heading', name);
export const field = (page, name) =>
  reachable(page, page.getByLabel(name, { exact: true }).and(page.locator('input, textarea')));
export const text = (page, content) => reachable(page, page.getByText(content));
/** A list row, whose label is its title and then its details. */
export const row = (page, title) =>
  reachable(
    page,
    page.getByRole('button', { name: new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`) }),
  );

export async function tap(page, ...names) {
  for (const name of names) await button(page, name).click();
}

export const openTab = (page, name) => control(page, 'tab', name).click();
export const chooseChip = (page, name) => control(page, 'radio', name).click();

export async function pickFiles(page, opener, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}

/** Waits for the detector on Crop, then confirms. */
export async function confirmCrop(page) {
  const editor = await page.locator('[data-testid=crop-editor][aria-busy=false]').elementHandle();
  await tap(page, 'Confirm');
  await editor.waitForElementState('hidden');
}

/** From Documents to Pages, through Images to PDF. */
export async function importPages(page, files) {
  await openTool(page, 'Images to PDF', files);
  await tap(page, files.length > 1 ? 'Confirm all' : 'Confirm', 'Next');
  await expect(heading(page, 'Pages')).toBeVisible();
}

/** Fills the Export form and saves. */
export async function exportAs(page, name, { chips = [], header, password, folder } = {}) {
  await field(page, 'Name').fill(name);
  if (folder) await tap(page, /^Folder,/, folder);
  for (const chip of chips) await chooseChip(page, chip);
  if (header) await field(page, 'Header (optional)').fill(header);
  if (password) {
    await field(page, 'Password (optional)').fill(password);
    await field(page, 'Confirm password').fill(password);
  }
  await tap(page, 'Save');
  await expect(heading(page, 'Documents')).toBeVisible();
}

export async function scanDocument(page, name, files, options) {
  await importPages(page, files);
  await tap(page, 'Save');
  await exportAs(page, name, options);
}

/** What the browser downloads when `action` runs. */
export async function downloadFrom(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

/** Shares a document from its menu on Documents, and returns the file's bytes. */
export async function sharedFile(page, name) {
  return (await downloadFrom(page, () => tap(page, `More for ${name}`, 'Share'))).bytes;
}

/** Every file in the app's storage but the database's own. */
export function storedFiles(page) {
  return page.evaluate(async () => {
    const paths = [];
    // The app may be deleting a folder just as it is listed.
    const unlessRemoved = (error) => error.name === 'NotFoundError' || Promise.reject(error);
    async function walk(folder, prefix) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === 'file') paths.push(prefix + name);
        else if (name !== 'expo-sqlite') await walk(entry, `${prefix}${name}/`).catch(unlessRemoved);
      }
    }
    await walk(await navigator.storage.getDirectory(), '');
    return paths.sort();
  });
}

/** The photos of the one draft, in the order that they were taken. */
export const storedOriginals = async (page) =>
  (await storedFiles(page))
    .filter((path) => /^drafts\/[^/]+\/\d+-.+\.jpg$/.test(path))
    .sort(new Intl.Collator('en', { numeric: true }).compare);

/** The text of the one draft's manifest, or '' while it is being replaced. */
export async function storedManifest(page) {
  const paths = await storedFiles(page);
  const [path, ...others] = paths.filter((each) => each.endsWith('.json'));
  if (!path || others.length > 0) return '';
  const reading = page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    return (await (await folder.getFileHandle(names.at(-1))).getFile()).text();
  }, path.split('/'));
  return reading.catch(() => '');
}

export const typedFile = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export async function openTool(page, name, files?) {
  await openTab(page, 'Tools');
  await (files ? pickFiles(page, row(page, name), files) : row(page, name).click());
}

/** Answers a dialog that asks for one name. */
export async function enterName(page, name) {
  await field(page, 'Name').fill(name);
  await tap(page, 'Save');
}

/** The quickest way to a document: a text file made into a PDF. */
export async function textDocument(page, name, options?) {
  await openTool(page, 'Import file', typedFile('words.txt', 'Some words to keep.'));
  await tap(page, 'Make PDF');
  await exportAs(page, name, options);
}
