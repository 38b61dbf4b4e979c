import { MIB } from '../limits';

export const MAX_BACKUP_SIZE_MIB = 4;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MIB * MIB;
export const MAX_IMPORTED_VEHICLE_COUNT = 200;
