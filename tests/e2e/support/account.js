import {randomUUID} from 'node:crypto';

import {getButton} from './fixtures.js';

export function getHeading(page, name) {
  return page.getByRole('heading', {name, exact: true});
}

export function getTextField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function signInWithForm(page, {email, password}) {
  await getTextField(page, 'Email').fill(email);
  await getTextField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').tap();
}

/** Presses "Allow as <name>" or "Deny" on the CAD authorization page. */
export function answerAuthorization(page, buttonName) {
  return getButton(page.getByTitle('Browser').contentFrame(), buttonName).tap();
}

/** Presses a button, then the button of the confirmation that it opens. */
export async function confirmAction(page, name, confirmName = name) {
  await getButton(page, name).tap();
  await getButton(page.getByRole('dialog'), confirmName).tap();
}

/** Goes back from Space or a Settings page through `screenCount` screens. */
export async function navigateBack(page, screenCount = 1) {
  for (let index = 0; index < screenCount; index += 1) {
    await getButton(page, 'Back').tap();
  }
}

/** The authorization page lists the accounts of all tests, by name. */
export function createUniqueName() {
  return `Designer ${randomUUID().slice(0, 8)}`;
}

export async function linkCadAccount(page, cadAccount) {
  await getButton(page, 'Continue to Onshape').tap();
  await answerAuthorization(page, `Allow as ${cadAccount.name}`);
  await getHeading(page, 'Documents').waitFor();
}

/** Waits for the image of a document card or an element row. */
export function waitForThumbnail(page, name) {
  return getButton(page, `Open ${name}`)
    .locator('img')
    .waitFor({timeout: 120_000});
}
