import { serverFor } from './server.js';

/** A server with an editor, who can `open` a record's path and `edit` some of its fields. */
export async function consoleFor(t, options) {
  const server = await serverFor(t, options);
  const editor = await server.signIn({ role: 'editor', displayName: 'Edith' });
  const open = async (path) => (await editor.get(`/console/${path}`)).body.record;
  const edit = async (path, changes) => editor.put(`/console/${path}`, { ...(await open(path)), ...changes });
  return { server, editor, open, edit, live: () => server.context.catalog.current };
}
