export async function saveDataCopy(text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: 'rehab-sport.json' }).click();
  URL.revokeObjectURL(href);
}

/** A download is the person's own file, and no copy stays with the app. */
export function removeDataCopy() {}
