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
