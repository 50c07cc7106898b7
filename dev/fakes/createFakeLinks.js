/** `open(url)` opens a link into the app. With no subscriber, it is the URL that launches the app. */
export function createFakeLinks() {
  const listeners = new Set();
  let initialUrl = null;

  return {
    open(url) {
      if (listeners.size === 0) initialUrl = url;
      listeners.forEach((listener) => listener(url));
    },
    subscribe(listener) {
      listeners.add(listener);
      if (initialUrl) listener(initialUrl);
      initialUrl = null;
      return () => listeners.delete(listener);
    },
  };
}
