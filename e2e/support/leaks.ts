import type { Page } from '@playwright/test';

/** Text of one kind, such as a database file or the console, under a name for failure messages. */
export type Places = Record<string, string>;

/** The mark as text, UTF-16 and hex, and as base64 at each of its three alignments. */
function spellingsOf(mark: string) {
  const inBase64 = ['', 'x', 'xx'].map(padding =>
    Buffer.from(padding + mark)
      .toString('base64')
      .slice(4, -4),
  );
  const bytes = Buffer.from(mark);
  const inUtf16 = Buffer.from(mark, 'utf16le').toString('latin1');
  return [mark, inUtf16, bytes.toString('hex'), bytes.join(), ...inBase64];
}

export function placesHolding(places: Places, mark: string) {
  const spellings = spellingsOf(mark).map(spelling => spelling.toLowerCase());
  return Object.keys(places).filter(name => {
    const content = places[name]!.toLowerCase();
    return spellings.some(spelling => content.includes(spelling));
  });
}

/** Every byte that the app has stored in this browser, freed database pages included. */
export const storedBy = (page: Page): Promise<Places> =>
  page.evaluate(async () => {
    const asText = (bytes: AllowSharedBufferSource) => new TextDecoder('latin1').decode(bytes);
    const settled = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const places: Record<string, string> = {
      other: JSON.stringify([localStorage, sessionStorage, document.cookie, await caches.keys()]),
      history: JSON.stringify([location.href, history.state]),
      files: '',
    };

    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') {
          folders.push(entry);
        } else {
          places.files += asText(await (await entry.getFile()).arrayBuffer());
        }
      }
    }

    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const rows = await Promise.all([settled(store.getAllKeys()), settled(store.getAll())]);
        places[name!] = JSON.stringify(rows, (_, value) => {
          if (value instanceof CryptoKey) {
            return { extractable: value.extractable };
          }
          return value instanceof ArrayBuffer || ArrayBuffer.isView(value) ? asText(value) : value;
        });
      }
      database.close();
    }
    return places;
  });

interface Fiber {
  child: Fiber | null;
  stateNode: { current: Fiber };
  memoizedProps: { store?: { getState(): unknown; subscribe(listener: () => void): void } } | null;
}

/** Runs in the page: reports each Redux state, and all that is ever shown or read aloud. */
function reportFromPage() {
  const report = (window as unknown as { reportSeen(place: string, text: string): void })
    .reportSeen;
  let subscribed = false;
  new MutationObserver(() => {
    const labelled = Array.from(document.querySelectorAll('[aria-label], [title], [alt]'));
    const labels = labelled.flatMap(node =>
      ['aria-label', 'title', 'alt'].map(name => node.getAttribute(name)),
    );
    report('screen', `${document.title} ${document.body?.textContent} ${labels.join()}`);

    // The app does not expose its store, so it is taken from the provider at the top of the tree.
    const root = Object.entries(document.getElementById('root') ?? {});
    let fiber = root.find(([key]) => key.startsWith('__reactContainer'))?.[1].stateNode.current;
    for (; fiber && !subscribed; fiber = (fiber as Fiber).child) {
      const store = (fiber as Fiber).memoizedProps?.store;
      subscribed = Boolean(store);
      store?.subscribe(() => report('redux', JSON.stringify(store.getState())));
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
}

/** Call before the first navigation. The result fills up for as long as the page lives. */
export async function recordWhatIsSeen(page: Page): Promise<Places> {
  const seen: Places = { console: '', screen: '', redux: '' };
  await page.exposeFunction('reportSeen', (place: string, text: string) => {
    if (!seen[place]!.endsWith(text)) {
      seen[place] += text;
    }
  });
  await page.addInitScript(reportFromPage);
  page.on('console', message => {
    // One with no arguments is the browser's own, such as its notice of a failed request.
    if (message.args().length > 0) {
      seen.console += message.text();
    }
  });
  return seen;
}
