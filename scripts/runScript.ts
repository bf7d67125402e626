const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs `main` and exits with the code that it returns. A rejection prints one
 * line. A signal exits through `process.exit`, which runs the `exit` handlers.
 */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, () => process.exit(INTERRUPTED_EXIT_CODE));
  }
  main().then(
    exitCode => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
