import type { BackupProblem } from './backup.types';

export class BackupError extends Error {
  readonly problem: BackupProblem;
  /** The field of an `invalid-value`. */
  readonly fieldPath: string | undefined;

  constructor(problem: BackupProblem, fieldPath?: string) {
    super(`The backup file was rejected: ${problem}`);
    this.problem = problem;
    this.fieldPath = fieldPath;
  }
}
