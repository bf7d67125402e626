const cleanupFunctions: (() => unknown)[] = [];

/** Registers `cleanUp` to run after the current test, in reverse order. */
export function registerCleanup(cleanUp: () => unknown) {
  cleanupFunctions.push(cleanUp);
}

export async function runCleanups() {
  for (const cleanUp of cleanupFunctions.splice(0).reverse()) {
    await cleanUp();
  }
}
