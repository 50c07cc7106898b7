// Faults for the stub's addFault(), each with the `message` that the app must show for it.

export const FORBIDDEN = {
  name: 'a 403',
  fault: { status: 403 },
  message: 'You don’t have permission to do this',
};

export const SERVER_ERROR = {
  name: 'a 500',
  fault: { status: 500 },
  message: 'The server ran into a problem. Please try again.',
};

export const DROPPED_CONNECTION = {
  name: 'a dropped connection',
  fault: { dropsConnection: true },
  message: 'The server is unreachable',
};

export const TIMEOUT = {
  name: 'a timeout',
  fault: { delayMs: 60_000 },
  message: 'The server did not answer within 15 seconds',
};

export function createValidationError(field) {
  return {
    name: 'a 422',
    fault: { status: 422, fieldErrors: { [field]: { code: 'invalid' } } },
    message: 'This value is not valid',
  };
}

export function createConflict(code, message) {
  return { name: 'a 409', fault: { status: 409, code }, message };
}
