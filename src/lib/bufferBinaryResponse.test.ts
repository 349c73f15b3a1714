import { bufferBinaryResponse } from './bufferBinaryResponse';

const CONTENT = Uint8Array.of(137, 80, 78, 71);

test('a complete body keeps its content and headers', async () => {
  const headers = { 'Content-Type': 'image/png', 'Content-Length': '4' };

  const response = await bufferBinaryResponse(new Response(CONTENT, { headers }));

  expect(new Uint8Array(await response.arrayBuffer())).toEqual(CONTENT);
  expect(response.headers.get('Content-Type')).toBe('image/png');
});

test('a body shorter than Content-Length is rejected', async () => {
  const response = new Response(CONTENT, { headers: { 'Content-Length': '5' } });

  await expect(bufferBinaryResponse(response)).rejects.toThrow('truncated at byteLength=4');
});

test('a body without Content-Length is rejected after an abort', async () => {
  const response = new Response(CONTENT);

  await expect(bufferBinaryResponse(response, AbortSignal.abort())).rejects.toThrow('truncated');
});

test('a JSON response is returned unread', async () => {
  const response = Response.json({ name: 'Vršič' });

  expect(await bufferBinaryResponse(response)).toBe(response);
  expect(response.bodyUsed).toBe(false);
});
