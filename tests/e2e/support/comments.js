import {getButton} from './fixtures.js';
import {waitForSheet} from './space.js';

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
