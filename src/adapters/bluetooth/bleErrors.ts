import { z } from 'zod';
import { AppError, type ErrorCode } from '../../domain/errors/appError';

const bleErrorSchema = z.object({
  errorCode: z.number(),
  attErrorCode: z.number().nullish(),
  iosErrorCode: z.number().nullish(),
  androidErrorCode: z.number().nullish(),
  reason: z.string().nullish(),
});
export type BleErrorFields = z.infer<typeof bleErrorSchema>;

/** The values of `BleErrorCode` that mean the same in every operation. */
const CODE_BY_BLE_ERROR_CODE: Record<number, ErrorCode> = {
  100: 'bluetooth_unsupported',
  101: 'permission_denied',
  102: 'bluetooth_off',
  302: 'incompatible',
  404: 'incompatible',
  601: 'location_off',
};

const BLE_DEVICE_CONNECTION_FAILED = 200;
const BLE_DEVICE_DISCONNECTED = 201;
const IOS_PEER_REMOVED_PAIRING_INFORMATION = 14;
const ANDROID_GATT_AUTH_FAIL = 0x89;
const HCI_AUTHENTICATION_FAILURE = 0x05;
const HCI_KEY_MISSING = 0x06;

function isStaleBond({ errorCode, attErrorCode, iosErrorCode, androidErrorCode }: BleErrorFields) {
  // On Android the library reports the HCI reason of a disconnection as `attErrorCode`.
  const hciReason = errorCode === BLE_DEVICE_DISCONNECTED ? attErrorCode : null;
  // Only iOS reports this `errorCode`. Its cause is a `CBError` or a `CBATTError`.
  const connectAttCode = errorCode === BLE_DEVICE_CONNECTION_FAILED ? attErrorCode : null;
  return (
    (iosErrorCode ?? connectAttCode) === IOS_PEER_REMOVED_PAIRING_INFORMATION ||
    androidErrorCode === ANDROID_GATT_AUTH_FAIL ||
    hciReason === HCI_AUTHENTICATION_FAILURE ||
    hciReason === HCI_KEY_MISSING
  );
}

function findErrorCode(fields: BleErrorFields): ErrorCode | undefined {
  if (isStaleBond(fields)) return 'stale_bond';
  // The library has no code for a missing BLUETOOTH_CONNECT permission.
  if (fields.reason?.includes('SecurityException')) return 'permission_denied';
  return CODE_BY_BLE_ERROR_CODE[fields.errorCode];
}

/** `defaultCode` is what a failure of the calling operation means when it has no specific cause. */
export function mapBleError(error: unknown, defaultCode: ErrorCode): AppError {
  if (error instanceof AppError) return error;
  const { data: fields } = bleErrorSchema.safeParse(error);
  const code = (fields && findErrorCode(fields)) ?? defaultCode;
  const description = fields ? JSON.stringify(fields) : String(error);
  return new AppError(code, `Bluetooth operation failed: ${description}`, { cause: error });
}
