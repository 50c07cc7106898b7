const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const OFFLINE_CODES = ['timeout', 'unreachable', 'certificate', 'unavailable'];

// Native network errors have no code: Android names the exception class, iOS gives localised text.
const CERTIFICATE_PATTERN =
  /SSL(Handshake|PeerUnverified)Exception|certificat|(SSL|TLS) error|eroare (SSL|TLS)/i;

/** A failed request. `code` is an ErrorCode of the API or a failure detected on the device. */
export class ApiError extends Error {
  constructor(code, { status = null, params = {}, fieldErrors = {} } = {}) {
    super(`Request failed with code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.params = params;
    this.fieldErrors = fieldErrors;
  }

  get isOfflineCause() {
    return OFFLINE_CODES.includes(this.code);
  }
}

function convertErrorResponse({ status, data }) {
  if (GATEWAY_STATUSES.includes(status)) return new ApiError('unavailable', { status });
  if (typeof data?.code === 'string' && data.fieldErrors) {
    return new ApiError(data.code, { status, params: data.params, fieldErrors: data.fieldErrors });
  }
  // The remaining responses come from a proxy or from another service at that address.
  if (status === 413) return new ApiError('body_too_large', { status });
  return new ApiError(status >= 500 ? 'internal_error' : 'incompatible_server', { status });
}

/** Converts an axios error to an ApiError. */
export function convertApiError(error) {
  if (error.code === 'ERR_CANCELED') return new ApiError('aborted');
  if (TIMEOUT_CODES.includes(error.code)) return new ApiError('timeout');
  if (error.response) return convertErrorResponse(error.response);
  const description = `${error.message} ${error.cause?.message}`;
  return new ApiError(CERTIFICATE_PATTERN.test(description) ? 'certificate' : 'unreachable');
}
