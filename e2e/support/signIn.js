import { expect } from './fixtures.js';

/** Fills in the open sign-in form, and asks for a code. */
export async function requestCode(page, { email, year = '1990' }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Month').focus();
  // Each box moves on to the next by itself.
  await page.keyboard.type(`0315${year}`);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

/** Goes through the open sign-in form. A new account also gives its `name`. */
export async function signInByCode(page, server, { name, ...details }) {
  await requestCode(page, details);
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(server.codeFor(details.email));
  if (!name) return;
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}
