import {expect, getButton} from './fixtures.js';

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
  // Focusing a field that is still off screen makes the browser scroll the page.
  await expect(getCommentsSheet(page)).toBeInViewport({ratio: 0.99});
}

export async function sendComment(page, text) {
  await getCommentField(page).fill(text);
  await getButton(page, 'Send comment').tap();
  await getCommentRow(page, text).last().waitFor();
}
