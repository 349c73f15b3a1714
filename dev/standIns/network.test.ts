import { createStore } from 'zustand/vanilla';

import { FakeNetwork } from '@test/fakes/fakeNetwork';

import { createSimulatedNetwork } from './network';

test('airplane mode drops the reply to a request in flight', async () => {
  const devSettings = createStore(() => ({ isAirplaneMode: false }));
  const server = { handleRequest: async () => new Response() };
  const network = createSimulatedNetwork(new FakeNetwork(server), devSettings);

  const pendingResponse = network.fetch(new Request('https://api.firnline.test/me'));
  devSettings.setState({ isAirplaneMode: true });

  await expect(pendingResponse).rejects.toThrow('isAirplaneMode is true');
});
