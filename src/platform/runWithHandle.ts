/** Closes `handle` however `task` ends. */
export async function runWithHandle<Handle extends { close(): void }, Result>(
  handle: Handle,
  task: (handle: Handle) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await task(handle);
  } finally {
    handle.close();
  }
}
