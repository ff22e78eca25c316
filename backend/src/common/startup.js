/** A problem that the operator can fix. It is shown as a plain line, with no stack. */
export class StartupError extends Error {}

export async function runProgram(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
