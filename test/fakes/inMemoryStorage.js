import { mapValues } from '../helpers/mapValues';
import { createInjectedError } from './errors';
import { createInMemoryStores } from './inMemoryStores';

const TABLE_NAMES = ['projects', 'photos', 'favourites', 'pendingFileDeletions', 'singletons'];
const READ_METHOD_PATTERN = /^(get|list|count)/;

function cloneValue(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

function restoreTables(tables, snapshot) {
  for (const name of TABLE_NAMES) {
    tables[name].clear();
    snapshot[name].forEach((record, key) => tables[name].set(key, record));
  }
}

/**
 * Behaves as the SQLite storage does. `failOpen`, `failReads` and `failWrites` take an optional
 * error, such as `createDiskFullError()`, and apply until `clearFailures()`.
 */
export function createInMemoryStorage() {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, new Map()]));
  const failures = new Map();
  let queueTail = Promise.resolve();

  function throwIfFailing(accessType) {
    if (failures.has(accessType)) throw failures.get(accessType);
  }

  function enqueueTask(task) {
    const result = queueTail.then(() => throwIfFailing('open')).then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  const transactionStores = mapValues(createInMemoryStores(tables), (store) =>
    mapValues(store, (method, methodName) => async (argument) => {
      throwIfFailing(READ_METHOD_PATTERN.test(methodName) ? 'read' : 'write');
      return cloneValue(method(cloneValue(argument)));
    }),
  );

  async function executeTransaction(callback) {
    const snapshot = mapValues(tables, (records) => new Map(records));
    try {
      return await callback(transactionStores);
    } catch (error) {
      restoreTables(tables, snapshot);
      throw error;
    }
  }

  return {
    ...mapValues(transactionStores, (store) =>
      mapValues(store, (method) => (argument) => enqueueTask(() => method(argument))),
    ),
    open: () => enqueueTask(() => undefined),
    compact: () => enqueueTask(() => throwIfFailing('write')),
    runTransaction: (callback) => enqueueTask(() => executeTransaction(callback)),

    failOpen: (error = createInjectedError()) => failures.set('open', error),
    failReads: (error = createInjectedError()) => failures.set('read', error),
    failWrites: (error = createInjectedError()) => failures.set('write', error),
    clearFailures: () => failures.clear(),
  };
}
