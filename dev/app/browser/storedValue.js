// One value of the dev entry's own in localStorage, apart from the app's keys.
export function storedValue(name, initial) {
  const key = `flipwren-dev/${name}`;
  return {
    get: () => JSON.parse(localStorage.getItem(key)) ?? initial,
    set: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}
