import {getButton} from './fixtures.js';

/** Opens the Structure sheet, optionally searches, and returns its locator. */
export async function openStructure(page, searchText) {
  await getButton(page, 'Structure').tap();
  const sheet = page.getByRole('region', {name: 'Structure sheet'});
  if (searchText) await sheet.getByLabel('Search parts').fill(searchText);
  return sheet;
}
