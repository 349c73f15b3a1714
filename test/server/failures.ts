export type Failure =
  /** The request does not arrive. */
  | 'unreachable'
  /** The request takes effect, and its response does not arrive. */
  | 'lostReply'
  /** A proxy replies 401 in place of the server. */
  | 'captivePortal'
  | { status: number; code: string };

interface FailureRule {
  failure: Failure;
  /** Tested against the request line, such as `PUT /days/ID/track`. */
  pattern: RegExp;
  count: number;
}

interface ReplyHold {
  pattern: RegExp;
  onArrival(releaseReply: () => void): void;
}

export class FailureInjector {
  private rules: FailureRule[] = [];
  private holds: ReplyHold[] = [];

  /** By default every request fails until `clear` is called. */
  add(failure: Failure, { pattern = /./, count = Infinity } = {}) {
    this.rules.push({ failure, pattern, count });
  }

  clear() {
    this.rules = [];
  }

  /** Resolves once the next matching request has taken effect, with a function that releases its reply. */
  holdNextReply(pattern: RegExp) {
    return new Promise<() => void>((onArrival) => this.holds.push({ pattern, onArrival }));
  }

  takeFailure(requestLine: string) {
    const rule = this.rules.find(({ pattern, count }) => count > 0 && pattern.test(requestLine));
    if (rule) {
      rule.count -= 1;
    }
    return rule?.failure;
  }

  async waitForRelease(requestLine: string) {
    const hold = this.holds.find(({ pattern }) => pattern.test(requestLine));
    if (hold) {
      this.holds = this.holds.filter((other) => other !== hold);
      await new Promise<void>(hold.onArrival);
    }
  }
}
