import fc from 'fast-check';
import { appendAttempt } from '../../src/domain/quizAttempts';
import {
  DEFAULT_DOCUMENTS,
  EMPTY_PROGRESS,
  getDocumentKey,
  serializeDocuments,
} from '../../src/store/documentFormat';
import { loadDocumentStore, type DocumentStore } from '../../src/store/documentStore';
import { createQuizAttempt, createTopicProgress } from '../../test/createRecords';
import { FakeStorage } from '../../test/FakeStorage';
import storageFormat1 from '../../test/fixtures/storageFormat1.json';

const TOPIC_PROGRESS = [createTopicProgress({ oxBest: 80 })];
const DEMONSTRATIONS_KEY = getDocumentKey('seenDemonstrations');

function createFormat1Storage(): FakeStorage {
  return new FakeStorage(
    Object.fromEntries(
      Object.entries(storageFormat1).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );
}

function appendDemonstration(store: DocumentStore, id: string): Promise<boolean> {
  return store.updateDocument('seenDemonstrations', ids => [...ids, id]);
}

async function loadDocuments(storage: FakeStorage) {
  return (await loadDocumentStore(storage)).getState().documents;
}

describe('loading', () => {
  test('a first launch writes nothing', async () => {
    const storage = new FakeStorage();

    expect(await loadDocuments(storage)).toEqual(DEFAULT_DOCUMENTS);
    expect(storage.entries.size).toBe(0);
  });

  test('data stored in format 1 loads whole', async () => {
    const documents = await loadDocuments(createFormat1Storage());

    const expected = Object.entries(storageFormat1).map(([key, { data }]) => [
      key.split('.')[1],
      data,
    ]);
    expect(documents).toMatchObject(Object.fromEntries(expected));
  });

  describe.each([
    ['truncated', '{"version":1,"data":["a'],
    ['invalid', '{"version":1,"data":[42]}'],
    ['newer-version', '{"version":2,"data":["a"]}'],
    ['null', 'null'],
  ])('a %s document', (_, text) => {
    const createStorage = () =>
      new FakeStorage({
        ...serializeDocuments({ topicProgress: TOPIC_PROGRESS }),
        [DEMONSTRATIONS_KEY]: text,
      });

    test('is preserved after a new write', async () => {
      const storage = createStorage();

      await appendDemonstration(await loadDocumentStore(storage), 'new');

      expect([...storage.entries.values()]).toContain(text);
    });

    test('does not reset the others', async () => {
      expect((await loadDocuments(createStorage())).topicProgress).toEqual(TOPIC_PROGRESS);
    });

    test('is reported', async () => {
      expect((await loadDocumentStore(createStorage())).getState().hasReadError).toBe(true);
    });
  });

  test('a second damaged document does not replace the backup of the first', async () => {
    const storage = new FakeStorage({ [DEMONSTRATIONS_KEY]: 'first' });
    await loadDocumentStore(storage);
    storage.entries.set(DEMONSTRATIONS_KEY, 'second');

    await loadDocumentStore(storage);

    expect([...storage.entries.values()]).toEqual(['first', 'second']);
  });
});

describe('a document that the storage fails to return', () => {
  async function loadWithReadFailure() {
    const storage = new FakeStorage(serializeDocuments({ seenDemonstrations: ['old'] }));
    storage.unreadableKeys.add(DEMONSTRATIONS_KEY);
    return { storage, store: await loadDocumentStore(storage) };
  }

  test('is not overwritten', async () => {
    const { storage, store } = await loadWithReadFailure();

    expect(await appendDemonstration(store, 'new')).toBe(false);
    expect(storage.entries.get(DEMONSTRATIONS_KEY)).toContain('old');
  });

  test('receives the later changes once it can be read', async () => {
    const { storage, store } = await loadWithReadFailure();
    await appendDemonstration(store, 'new');
    storage.unreadableKeys.clear();

    await store.savePendingChanges();

    expect((await loadDocuments(storage)).seenDemonstrations).toEqual(['old', 'new']);
  });

  test('does not keep other documents from being saved', async () => {
    const { storage, store } = await loadWithReadFailure();
    void appendDemonstration(store, 'new');

    await store.updateDocument('topicProgress', () => TOPIC_PROGRESS);

    expect((await loadDocuments(storage)).topicProgress).toEqual(TOPIC_PROGRESS);
  });
});

describe('saving', () => {
  test('concurrent updates all survive a restart', async () => {
    const storage = new FakeStorage();
    const store = await loadDocumentStore(storage);

    await Promise.all(['a', 'b', 'c'].map(id => appendDemonstration(store, id)));

    expect((await loadDocuments(storage)).seenDemonstrations).toEqual(['a', 'b', 'c']);
  });

  test('a full disk sets the save error and keeps the change in memory', async () => {
    const storage = new FakeStorage();
    const store = await loadDocumentStore(storage);
    storage.remainingWriteCount = 0;

    await appendDemonstration(store, 'a');

    expect(store.getState()).toMatchObject({
      hasSaveError: true,
      documents: { seenDemonstrations: ['a'] },
    });
  });

  test('a retry writes the change that failed', async () => {
    const storage = new FakeStorage();
    const store = await loadDocumentStore(storage);
    storage.remainingWriteCount = 0;
    await appendDemonstration(store, 'a');
    storage.remainingWriteCount = Infinity;

    await store.savePendingChanges();

    expect(store.getState().hasSaveError).toBe(false);
    expect((await loadDocuments(storage)).seenDemonstrations).toEqual(['a']);
  });

  test('regression 7: 20,000 attempts stay under 1 MB and keep the best scores', async () => {
    const storage = new FakeStorage(serializeDocuments({ topicProgress: TOPIC_PROGRESS }));
    const store = await loadDocumentStore(storage);

    await Promise.all(
      Array.from({ length: 20_000 }, (_, index) =>
        store.updateDocument('quizAttempts', attempts =>
          appendAttempt(attempts, createQuizAttempt(index)),
        ),
      ),
    );

    const documents = await loadDocuments(storage);
    expect(storage.entries.get(getDocumentKey('quizAttempts'))!.length).toBeLessThan(1_000_000);
    expect(documents.quizAttempts.at(-1)).toEqual(createQuizAttempt(19_999));
    expect(documents.topicProgress).toEqual(TOPIC_PROGRESS);
  });

  test('stopping at any write loses no confirmed change and no damaged text', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
    const property = fc.asyncProperty(
      fc.integer({ min: 0, max: ids.length + 2 }),
      fc.subarray(ids),
      async (writeCount, awaitedIds) => {
        const storage = new FakeStorage({ [DEMONSTRATIONS_KEY]: 'damaged' });
        storage.remainingWriteCount = writeCount;
        const store = await loadDocumentStore(storage);
        const confirmedIds: string[] = [];
        for (const id of ids) {
          const save = appendDemonstration(store, id).then(
            isSaved => isSaved && confirmedIds.push(id),
          );
          await (awaitedIds.includes(id) && save);
        }
        await store.savePendingChanges();
        storage.remainingWriteCount = Infinity;

        expect((await loadDocuments(storage)).seenDemonstrations).toEqual(
          expect.arrayContaining(confirmedIds),
        );
        expect([...storage.entries.values()]).toContain('damaged');
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('resetting', () => {
  test('deletes every progress document and keeps packs and settings', async () => {
    const storage = createFormat1Storage();
    const store = await loadDocumentStore(storage);

    await store.resetProgress();

    expect([...storage.entries.keys()]).toEqual([
      getDocumentKey('settings'),
      getDocumentKey('contentPacks'),
    ]);
    expect(store.getState().documents).toMatchObject(EMPTY_PROGRESS);
  });

  test('is not undone by a write that was queued before it', async () => {
    const storage = new FakeStorage();
    const store = await loadDocumentStore(storage);

    await Promise.all([appendDemonstration(store, 'a'), store.resetProgress()]);

    expect((await loadDocuments(storage)).seenDemonstrations).toEqual([]);
  });

  test('is retried after a failure without deleting newer progress', async () => {
    const storage = createFormat1Storage();
    const store = await loadDocumentStore(storage);
    storage.remainingWriteCount = 0;
    await store.resetProgress();
    storage.remainingWriteCount = Infinity;

    await appendDemonstration(store, 'new');

    expect(await loadDocuments(storage)).toMatchObject({
      ...EMPTY_PROGRESS,
      seenDemonstrations: ['new'],
    });
  });
});
