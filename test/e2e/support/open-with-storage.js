// Opens an address with these items in its localStorage. A reload finds what the page has left
// there since. setStorageState() does the same, but opens a page of its own for it.
export async function openWithStorage(page, url, items) {
  const script = await page.addInitScript((entries) => {
    for (const [name, value] of entries) localStorage.setItem(name, value);
  }, Object.entries(items));
  await page.goto(url);
  await script.dispose();
}
