import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  // The last match is in the topmost sheet or dialog.
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Presses a tab of the tab bar or a segment. */
export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Presses the first Home card whose nickname starts with this text. */
export function openPropagation(page: Page, nickname: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${nickname}.*, #\\d`) })
    .first()
    .click();
}

export function enterText(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Presses a button that opens the photo or document picker, and chooses these files. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<Page['setInputFiles']>[1],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** Presses a button that opens the share sheet, and returns the path of the shared file. */
export async function receiveSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return (await download).path();
}
