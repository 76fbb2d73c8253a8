// A browser downloads a file, and copies text where it has no share sheet.
const KEEP_URL_MS = 60_000;

export async function shareText({ title, text }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

export async function shareFile({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}

export async function eraseSharedFiles() {}
