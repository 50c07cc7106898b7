// Responses for `app.interceptResponses()`.

export function createJsonResponse(status, json, headers) {
  const body = JSON.stringify(json);
  return { status, headers: { 'content-type': 'application/json', ...headers }, body };
}

export function createErrorResponse({ status, code, params = {}, headers }) {
  return createJsonResponse(status, { code, message: code, params, fieldErrors: {} }, headers);
}

/** The page of a proxy or of a Wi-Fi portal. */
export function createHtmlResponse(status) {
  return { status, headers: { 'content-type': 'text/html' }, body: '<html>Not now</html>' };
}

/** What Expo's fetch resolves with on Android when the connection breaks inside the body. */
export function truncateResponse(response) {
  return { ...response, body: response.body.slice(0, response.body.length / 2) };
}
