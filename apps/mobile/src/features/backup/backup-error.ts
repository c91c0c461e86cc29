import type { BackupProblem } from './backup.types';

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`The backup file was rejected: ${problem}`);
    this.problem = problem;
  }
}
