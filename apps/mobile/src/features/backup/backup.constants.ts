export const BACKUP_FORMAT = 'orbitling-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 100;
