import {getButton} from './fixtures.js';
import {waitForSheet} from './space.js';

/** Opens the Structure sheet, optionally searches, and returns its locator. */
export async function openStructure(page, searchText) {
  await getButton(page, 'Structure').tap();
  await waitForSheet(page, 'Structure sheet');
  const sheet = page.getByRole('region', {name: 'Structure sheet'});
  if (searchText) {
    await sheet.getByLabel('Search parts').fill(searchText);
  }
  return sheet;
}

/** Opens Structure's Parts list, and returns the sheet's locator. */
export async function openPartList(page) {
  const sheet = await openStructure(page);
  await sheet.getByRole('tab', {name: 'Parts'}).tap();
  return sheet;
}

export function getGroupRow(sheet, partName) {
  return sheet.getByRole('button', {name: `Select ${partName}, quantity`});
}
