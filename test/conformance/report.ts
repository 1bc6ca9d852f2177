/** Prints the outcome of each check, and makes the process fail if one does. */
export class Report {
  private passCount = 0;
  private failureCount = 0;
  private skipCount = 0;

  async runCheck(name: string, check: () => unknown): Promise<void> {
    try {
      await check();
      this.passCount += 1;
      console.log(`pass  ${name}`);
    } catch (error) {
      this.failureCount += 1;
      process.exitCode = 1;
      console.log(
        `FAIL  ${name}\n${error instanceof Error ? error.message : error}`,
      );
    }
  }

  skipCheck(name: string, reason: string): void {
    this.skipCount += 1;
    console.log(`skip  ${name}: ${reason}`);
  }

  printSummary(): void {
    console.log(
      `\n${this.passCount} passed, ${this.failureCount} failed, ${this.skipCount} skipped`,
    );
  }
}
