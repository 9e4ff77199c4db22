/** Runs in the page. None of its writes will ever end, so a reload is sure to interrupt them. */
export async function jamDatabase() {
  const opening = indexedDB.open('rebond');
  await new Promise((opened) => (opening.onsuccess = opened));
  const values = opening.result.transaction('values', 'readwrite').objectStore('values');
  const keepBusy = () => (values.count().onsuccess = keepBusy);
  keepBusy();
  addEventListener('pagehide', () => values.transaction.abort());
}
