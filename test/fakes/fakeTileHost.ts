import type { FakeServer } from './fakeNetwork';

export const TILE_HOST_URL = 'https://tiles.firnline.test';

/** Serves the same bytes for every tile and glyph URL. */
export class FakeTileHost implements FakeServer {
  readonly requests: Request[] = [];
  private interceptRequest: (url: string) => Response | null = () => null;

  async handleRequest(request: Request) {
    this.requests.push(request);
    return this.interceptRequest(request.url) ?? new Response(new Uint8Array(100));
  }

  failRequests(urlPattern: RegExp, response: ResponseInit = { status: 500 }) {
    this.interceptRequest = (url) =>
      urlPattern.test(url) ? new Response('Error', response) : null;
  }

  clearFailures() {
    this.interceptRequest = () => null;
  }

  countRequests(urlPattern: RegExp) {
    return this.requests.filter(({ url }) => urlPattern.test(url)).length;
  }
}
