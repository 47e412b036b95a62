/** An error with a machine-readable `code`, which the UI translates. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

/** A request failed, or the server refused it. */
export class ApiError extends CodedError {
  name = 'ApiError';
}

/** A native module failed, or the user denied it a permission. */
export class DeviceError extends CodedError {
  name = 'DeviceError';
}

/** Local data could not be read, or a write was refused. */
export class StorageError extends CodedError {
  name = 'StorageError';
}

/** Whether the request may not have reached the server, or its reply was lost. */
export function isConnectionError(error) {
  return error.code === 'network' || error.code === 'timeout';
}

/** Converts an error to plain data for Redux and storage. */
export function serializeError(error) {
  return {
    code: error instanceof CodedError ? error.code : 'unknown',
    message: error.message,
  };
}
