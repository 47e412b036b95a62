/** Identifies a recovery export in its header line. */
export const RECOVERY_FORMAT = 'doorstep-recovery';
export const RECOVERY_FORMAT_VERSION = 1;
