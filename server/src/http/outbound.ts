const OUTBOUND_TIMEOUT_MS = 8000;

/** A POST to Google or Apple. Any status but success rejects, with that status as the code. */
export const post = async (
  url: string,
  body: URLSearchParams | string,
  headers?: Record<string, string>,
): Promise<Response> => {
  const signal = AbortSignal.timeout(OUTBOUND_TIMEOUT_MS);
  const response = await fetch(url, { method: 'POST', body, headers, signal });
  if (!response.ok) {
    await response.body?.cancel();
    throw Object.assign(new Error('The request was refused.'), { code: response.status });
  }
  return response;
};
