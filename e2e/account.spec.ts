import { freshPhone, signUp } from '../server/test/support/world';
import { expect, test } from './support/fixtures';
import { button, choose, field, fillRegistration, text } from './support/steps';

test('registering shows each error in place, takes a national number, and survives a restart', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone();
  await fillRegistration(page, '12');
  await field(page, 'Password').fill('short');
  await button(page, 'Next').click();
  for (const message of [/not a valid number/, /^Use at least 8/, /do not match/]) {
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  }

  await field(page, 'Password').fill('correct horse 1');
  await field(page, 'Mobile number').fill((await signUp(server.send)).phone);
  await button(page, 'Next').click();
  await expect(page.getByText('This number already has an account.')).toBeVisible();

  await choose(page, 'Country', /^India/, 'india');
  await field(page, 'Mobile number').fill(`0${freshPhone().slice(3)}`);
  await button(page, 'Next').click();
  await button(page, 'Skip').click();
  await expect(text(page, 'No weddings yet.')).toBeVisible();
  await page.reload();
  await expect(text(page, 'No weddings yet.')).toBeVisible();
});

test('a wrong pair is named as such', async ({ newPhone }) => {
  const page = await newPhone();
  await page.goto('/app/sign-in');
  await field(page, 'Mobile number').fill(freshPhone());
  await field(page, 'Password').fill('wrong 123');
  await button(page, 'Sign in').click();
  await expect(text(page, 'Number or password incorrect.')).toBeVisible();
});

test('an unreachable or slow server keeps the form and offers a retry', async ({ newPhone }) => {
  const page = await newPhone();
  await fillRegistration(page, freshPhone());
  await page.route('**/auth/register', (route) => route.abort(), { times: 1 });
  await button(page, 'Next').click();
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await expect(field(page, 'First name')).toHaveValue('Kamala');

  await page.route('**/auth/register', () => undefined, { times: 1 });
  await button(page, 'Try again').click();
  await expect(button(page, 'Next')).toHaveAttribute('aria-busy', 'true');
  await expect(page.getByText('The server is taking too long to answer.')).toBeVisible({ timeout: 30_000 });
  await button(page, 'Try again').click();
  await button(page, 'Skip').click();
  await expect(text(page, 'No weddings yet.')).toBeVisible();
});
