/** A problem that the operator can put right. It is printed without a stack. */
export class SetupError extends Error {}

export class FolderInUse extends SetupError {
  constructor(folder: string) {
    super(
      `Another barbershop process is using ${folder}. Stop it, choose another DATA_DIR, or use PostgreSQL for several processes.`,
    );
  }
}
