import { MINUTE } from '#core/valley/time.js';
import { button } from './support/button.js';
import { expect, expectAccessible, openAs, test } from './support/fixtures.js';

test('a long inbox is shown a page at a time, with its true counts', async ({ page, server }) => {
  async function writeIn(displayName) {
    server.clock.advance(MINUTE);
    const traveller = await server.signIn({ displayName });
    const { thread } = (await traveller.post('/threads')).body;
    await traveller.post(`/threads/${thread.id}/messages`, { body: 'Anyone there?' });
  }
  for (let number = 1; number <= 43; number += 1) await writeIn(`Guest ${number}`);
  await openAs(page, await server.signIn({ role: 'concierge' }), '/desk');
  const inbox = page.getByRole('group', { name: 'Inbox' });
  const threads = inbox.getByRole('button', { name: /Guest/ });
  await expect(inbox.getByText('43 need a reply')).toBeVisible();
  await expect(threads).toHaveCount(20);
  await expectAccessible(page);

  await writeIn('Guest 44');
  await button(page, /^Show more threads/).click();
  await expect(threads).toHaveCount(40);
  await expect(inbox.getByText('44 need a reply')).toBeVisible();
  await button(page, 'Show more threads (4 left)').click();
  await expect(threads).toHaveText(Array.from({ length: 44 }, (_, at) => new RegExp(`Guest ${44 - at}\\D`)));
  await expect(button(page, /^Show more/)).toHaveCount(0);
});
