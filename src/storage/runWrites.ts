/** Runs `writes` in order, also after one has failed. Rejects with the first error at the end. */
export async function runWrites(writes: readonly (() => Promise<void>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const write of writes) {
    await write().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}
