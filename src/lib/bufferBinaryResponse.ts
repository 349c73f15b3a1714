/**
 * Reads a binary body and rejects if it is truncated. On Android, expo/fetch resolves a body read
 * with the bytes received so far when the connection fails or `signal` aborts.
 */
export async function bufferBinaryResponse(
  response: Response,
  signal?: AbortSignal,
): Promise<Response> {
  const { status, headers } = response;
  // Truncated JSON fails to parse, and React Native's `Response` would decode it as Latin-1.
  if (status !== 200 || headers.get('Content-Type')?.startsWith('application/json')) {
    return response;
  }
  const body = await response.arrayBuffer();
  const contentLength = Number(headers.get('Content-Length'));
  if (signal?.aborted || body.byteLength < contentLength) {
    throw new Error(`The response body is truncated at byteLength=${body.byteLength}`);
  }
  return new Response(body, { status, headers });
}
