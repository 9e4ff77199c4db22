/** Nothing where the browser blocks localStorage: merely naming it throws there. */
export function localStorageIfAllowed(): Storage | null {
  try {
    return localStorage;
  } catch {
    return null;
  }
}
