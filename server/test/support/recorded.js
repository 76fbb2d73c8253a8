import { hash } from 'node:crypto';

async function responseTo(url, token) {
  const response = await fetch(url, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  if (response.headers.get('content-type').includes('json')) return response.json();
  return { sha256: hash('sha256', Buffer.from(await response.arrayBuffer())) };
}

/** What each person in `paths` is answered at each of theirs, as { person: { path: answer } }. */
export async function readBack(url, tokens, paths) {
  const answers = {};
  for (const [person, theirs] of Object.entries(paths)) {
    answers[person] = {};
    for (const path of theirs) answers[person][path] = await responseTo(`${url}/api${path}`, tokens[person]);
  }
  return answers;
}
