/** Runs a script's body. A failure prints one line and exits non-zero. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error((error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  });
}
