import { fileURLToPath } from 'node:url';
import { aPayer } from '../server/test/support/bookings.js';
import { DESKTOP } from './support/browser.js';
import {
  expect,
  expectAccessible,
  moveTo,
  loseNextReply,
  openAs,
  screenOf,
  test,
} from './support/fixtures.js';

const PHOTOS = ['ridge', 'unlisted'].map((name) =>
  fileURLToPath(new URL(`labels/${name}.jpg`, import.meta.url)),
);

const button = (page, name) => screenOf(page).getByRole('button', { name, exact: true });

test('an editor lists a winery from its address, and a traveler finds it on the map and books it', async ({
  page,
  server,
  newDevice,
}) => {
  const desk = await newDevice({ viewport: DESKTOP });
  const choose = (role, name) => screenOf(desk).getByRole(role, { name }).click();
  async function fill(fields) {
    for (const [name, text] of Object.entries(fields))
      await screenOf(desk).getByRole('textbox', { name, exact: true }).fill(text);
  }
  const listed = async () => (await server.guest.get('/wineries?q=Heron')).body.wineries[0];
  const holdings = async () => (await server.guest.get(`/wineries/${(await listed()).id}`)).body;

  await openAs(desk, await server.signIn({ role: 'editor' }), '/console/providers/new');
  await fill({ Name: 'Heron Ford Cellars', 'Street address': '7900 St. Helena Hwy' });
  await choose('checkbox', /^Partner/);
  await button(desk, 'Confirm this pin').click();
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect.poll(listed).toBeDefined();
  const editPath = `/console/providers/${(await listed()).id}`;

  await desk.goto(editPath);
  await button(desk, 'New wine').click();
  await expect(screenOf(desk).getByRole('textbox', { name: 'Producer' })).toHaveValue('Heron Ford Cellars');
  await fill({ Name: 'Ford Block', Varietal: 'Merlot' });
  await choose('radio', /^Red/);
  await button(desk, 'Save').click();
  await expect.poll(async () => (await holdings()).wines.length).toBe(1);

  await desk.goto(editPath);
  await button(desk, 'New offering').click();
  await fill({
    Title: 'Barrel Room',
    'Price in dollars': '60',
    'Start times': '11:00',
    Capacity: '6',
  });
  await choose('checkbox', /^Exclusive/);
  await button(desk, 'Save').click();
  await expect.poll(async () => (await holdings()).offerings[0]?.exclusive).toBe(true);

  await openAs(page, await aPayer(server), '/explore?q=Heron');
  await screenOf(page)
    .getByRole('button', { name: /^Heron Ford Cellars/ })
    .first()
    .click();
  await button(page, 'Book').click();
  await page.getByRole('radio', { name: /11:00 AM/ }).click();
  await button(page, 'Pay $120').click();
  await expect(page.getByRole('heading', { name: 'Booking confirmed' })).toBeVisible();
});

test('Save waits for a photo that is uploading, and a repeat after a lost reply makes one provider', async ({
  page,
  server,
}) => {
  const editor = await server.signIn({ role: 'editor' });
  const screen = screenOf(page);
  const save = screen.getByRole('button', { name: 'Save', exact: true });
  let finishUpload;
  const uploading = new Promise((resolve) => (finishUpload = resolve));
  await page.route('**/api/photos', (route) => uploading.then(() => route.continue()));
  await openAs(page, editor, '/console/providers/new');
  await screen.getByRole('textbox', { name: 'Name', exact: true }).fill('Slow Photo Cellars');
  const choosing = page.waitForEvent('filechooser');
  await screen.getByRole('button', { name: 'Add a photo' }).click();
  await (await choosing).setFiles(fileURLToPath(new URL('labels/ridge.jpg', import.meta.url)));
  await expect(screen.getByText('Waiting for the photo to upload')).toBeVisible();
  await expect(save).toBeDisabled();

  finishUpload();
  await loseNextReply(page, '/console/providers');
  await save.click();
  await expect(screen.getByText('We could not reach the server')).toBeVisible();
  await save.click();
  await expect(screen.getByText('All changes saved')).toBeVisible();
  const { rows } = (await editor.get('/console/providers?q=Slow')).body;
  expect(rows).toHaveLength(1);
  expect((await editor.get(`/console/providers/${rows[0].id}`)).body.record.photos).toHaveLength(1);
});

test('an editor adds photos, must confirm the pin of a new address, and is told of a second editor', async ({
  page,
  server,
}) => {
  const colleague = await server.signIn({ role: 'editor' });
  const stored = async () => (await colleague.get('/console/providers/quail')).body.record;
  const before = await stored();
  const screen = screenOf(page);
  await openAs(page, await server.signIn({ role: 'editor' }), '/console/providers/quail');

  for (const [at, photo] of PHOTOS.entries()) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').click();
    await (await chooser).setFiles(photo);
    await expect(button(page, `Remove photo ${at + 1}`)).toBeVisible();
  }
  await screen.getByRole('textbox', { name: 'Street address' }).fill('7900 St. Helena Hwy');
  await button(page, 'Save').click();
  await expect(screen.getByText('Confirm the pin before saving.')).toBeVisible();
  await expect(screen.getByRole('radio', { name: /7900/ })).toBeChecked();
  await button(page, 'Confirm this pin').click();

  await colleague.put('/console/providers/quail', { ...before, phone: '707-555-0199' });
  await button(page, 'Save').click();
  await expect(screen.getByText('They changed: Phone.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep my edits').click();
  await button(page, 'Save').click();
  await expect(screen.getByText('All changes saved')).toBeVisible();
  const after = await stored();
  expect(after).toMatchObject({ phone: '707-555-0199', addressLine: '7900 St. Helena Hwy' });
  expect(after.lat).toBeCloseTo(38.44, 1);

  await moveTo(page, '/console?section=log');
  await expect(screen.getByText('Edited Quail Gate Winery')).toHaveCount(2);
  await expect(screen.getByText('Uploaded a photo')).toHaveCount(2);

  await moveTo(page, '/wineries/quail');
  await expect(screen.getByText('Tastings')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Photo 1 / 2. Show the next').click();
  await expect(button(page, 'Photo 2 / 2. Show the next')).toBeVisible();
});
