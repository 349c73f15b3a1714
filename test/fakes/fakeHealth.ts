export class FakeHealth {}
