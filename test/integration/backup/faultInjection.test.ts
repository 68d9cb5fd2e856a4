import { listReferencedImagePaths } from '../../../src/db/imageReferenceRepository';
import { createBackup } from '../../../src/services/backup/createBackup';
import type * as StartupMaintenance from '../../../src/services/startupMaintenance';
import { createSourceDevice, createUsedDevice } from '../../support/backup/backupContent';
import { createBackupBytes, PASSWORD, restoreBytes } from '../../support/backup/backupFiles';
import { readDeviceState } from '../../support/backup/deviceState';
import { interceptOperations } from '../../support/backup/interceptOperations';
import type { TestContext } from '../../support/createTestContext';
import { listCachePaths, listDocumentPaths } from '../../support/filePaths';

/** After a `failure` the next operation works again. After a `kill` none does, so no clean-up code has an effect. */
type FaultKind = 'failure' | 'kill';

interface FaultRun {
  device: TestContext;
  initialState: string;
  isResolved: boolean;
}

// A new process has none of the module state of the killed one.
let relaunchedMaintenance: typeof StartupMaintenance;
jest.isolateModules(() => {
  relaunchedMaintenance = require('../../../src/services/startupMaintenance');
});

function serializeState(device: TestContext): string {
  return JSON.stringify(readDeviceState(device));
}

async function relaunchDevice(device: TestContext): Promise<void> {
  // SQLite rolls an open transaction back when it reopens. The savepoint makes ROLLBACK valid without one.
  device.connection.executeScript('SAVEPOINT relaunch; ROLLBACK');
  await relaunchedMaintenance.runStartupMaintenance(device);
}

/** Runs `task` on a new device for each of its operations, with a fault at that operation. */
async function runWithEachFault(
  faultKind: FaultKind,
  task: (context: TestContext) => Promise<unknown>,
): Promise<FaultRun[]> {
  const runs: FaultRun[] = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const device = createUsedDevice();
    const initialState = serializeState(device);
    let operationIndex = -1;
    const context = interceptOperations(device, () => {
      operationIndex += 1;
      const isFaulty = faultKind === 'kill' ? operationIndex >= faultIndex : operationIndex === faultIndex;
      if (isFaulty) throw new Error(`Injected ${faultKind} at operation ${faultIndex}`);
    });
    const [{ status }] = await Promise.allSettled([task(context)]);
    if (operationIndex < faultIndex) return runs;
    if (faultKind === 'kill') await relaunchDevice(device);
    runs.push({ device, initialState, isResolved: status === 'fulfilled' });
  }
}

function listLeftoverPaths({ device }: FaultRun): string[] {
  const referencedPaths = listReferencedImagePaths(device.database);
  return [
    ...listCachePaths(device),
    ...listDocumentPaths(device).filter((path) => !referencedPaths.includes(path)),
  ];
}

describe('restore', () => {
  let backupBytes: Uint8Array;
  let sourceState: string;
  let failedRuns: FaultRun[];
  let killedRuns: FaultRun[];

  function classifyData({ device, initialState }: FaultRun): 'old' | 'new' | 'mixed' {
    const state = serializeState(device);
    if (state === initialState) return 'old';
    return state === sourceState ? 'new' : 'mixed';
  }

  beforeAll(async () => {
    const source = createSourceDevice();
    sourceState = serializeState(source);
    backupBytes = await createBackupBytes(source, PASSWORD);
    failedRuns = await runWithEachFault('failure', (context) => restoreBytes(context, backupBytes));
    killedRuns = await runWithEachFault('kill', (context) => restoreBytes(context, backupBytes));
  });

  test('has more than 100 operations that can fail', () => {
    expect(failedRuns.length).toBeGreaterThan(100);
  });

  test('keeps all of the old data whenever it reports a failure', () => {
    const rejectedRuns = failedRuns.filter(({ isResolved }) => !isResolved);

    expect(new Set(rejectedRuns.map(classifyData))).toEqual(new Set(['old']));
  });

  test('leaves no file whenever it reports a failure', () => {
    expect(failedRuns.filter(({ isResolved }) => !isResolved).flatMap(listLeftoverPaths)).toEqual([]);
  });

  test('reports success with all of the new data if one of its two clean-up operations fails', () => {
    expect(failedRuns.filter(({ isResolved }) => isResolved).map(classifyData)).toEqual(['new', 'new']);
  });

  test('leaves all of the old data or all of the new after a kill', () => {
    expect(new Set(killedRuns.map(classifyData))).toEqual(new Set(['old', 'new']));
  });

  test('leaves no file after a kill and the next launch', () => {
    expect(killedRuns.flatMap(listLeftoverPaths)).toEqual([]);
  });
});

test('a backup leaves no file after a kill and the next launch', async () => {
  const runs = await runWithEachFault('kill', (context) => createBackup(context, PASSWORD));

  expect(runs.length).toBeGreaterThan(50);
  expect(runs.flatMap(listLeftoverPaths)).toEqual([]);
});
