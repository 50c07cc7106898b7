import { isAxiosError } from 'axios';

const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const OFFLINE_CODES = [
  'timeout',
  'unreachable',
  'certificate',
  'unavailable',
  'interrupted',
  'unexpected_response',
];

const EXPECTED_TYPE_PATTERN = /^(application\/json|image\/jpeg)/;

// Native network errors have no code: Android names the exception class, iOS gives localised text.
const CERTIFICATE_PATTERN =
  /SSL(Handshake|PeerUnverified)Exception|certificat|(SSL|TLS) error|eroare (SSL|TLS)/i;

/**
 * A failed request. `code` is an ErrorCode of the API or a failure detected on the device.
 * `status` is null unless Slotline itself answered.
 */
export class ApiError extends Error {
  constructor(code, { status = null, params = {}, fieldErrors = {}, retryAfterSeconds } = {}) {
    super(`Request failed with code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.params = params;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get isOfflineCause() {
    return OFFLINE_CODES.includes(this.code);
  }

  /** Whether a write that failed with this error may have been applied. */
  get isOutcomeUnknown() {
    return this.isOfflineCause || this.status >= 500;
  }

  /** Whether to ask for the outcome at once. After a timeout, the user would wait as long again. */
  get needsOutcomeCheck() {
    return this.isOutcomeUnknown && this.code !== 'timeout';
  }
}

/** Whether a query's `error` means that the user may no longer see its data, or a copy of it. */
export function isAccessLost(error) {
  return error?.status === 403 || error?.status === 404;
}

/** The error for a response that does not hold the expected JSON or image. */
export function convertUnexpectedResponse({ status, data, headers }) {
  if (GATEWAY_STATUSES.includes(status)) return new ApiError('unavailable');
  if (status === 413) return new ApiError('body_too_large');
  // On Android, Expo's fetch resolves with the part of a body that arrived before a disconnection.
  const contentType = headers['content-type'] ?? '';
  const isTruncated =
    status === 200 && EXPECTED_TYPE_PATTERN.test(contentType) && !data.startsWith('<');
  return new ApiError(isTruncated ? 'interrupted' : 'unexpected_response');
}

function convertErrorResponse(response) {
  const { status, data, headers } = response;
  if (typeof data?.code !== 'string' || !data.fieldErrors) {
    return convertUnexpectedResponse(response);
  }
  const { code, params, fieldErrors } = data;
  const retryAfterSeconds = Number(headers['retry-after']) || undefined;
  return new ApiError(code, { status, params, fieldErrors, retryAfterSeconds });
}

/** Converts an axios error to an ApiError. Any other exception is a defect, and is returned as is. */
export function convertApiError(error) {
  if (!isAxiosError(error)) return error;
  if (error.code === 'ERR_CANCELED') return new ApiError('aborted');
  if (TIMEOUT_CODES.includes(error.code)) return new ApiError('timeout');
  if (error.response) return convertErrorResponse(error.response);
  const description = `${error.message} ${error.cause?.message}`;
  return new ApiError(CERTIFICATE_PATTERN.test(description) ? 'certificate' : 'unreachable');
}
