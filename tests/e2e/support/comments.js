import {getButton} from './fixtures.js';
import {selectPart, waitForSheet} from './space.js';

export function getCommentsSheet(page) {
  return page.getByRole('region', {name: 'Comments sheet'});
}

export function getCommentRow(page, text) {
  return getCommentsSheet(page).getByRole('listitem').filter({hasText: text});
}

export function getCommentField(page) {
  return page.getByRole('textbox', {name: 'Comment', exact: true});
}

export async function openComments(page) {
  await getButton(page, 'Comments').tap();
  await waitForSheet(page);
}

export async function sendComment(page, text) {
  await getCommentField(page).fill(text);
  await getButton(page, 'Send comment').tap();
  await getCommentRow(page, text).last().waitFor();
}

/** Comments on a part, and closes the sheet again. */
export async function commentOnPart(page, partName, text) {
  await selectPart(page, partName);
  await getButton(page, 'Comment on this part').tap();
  await waitForSheet(page);
  await sendComment(page, text);
  await getButton(page, 'Close Comments').tap();
}
