import { onTestFinished } from 'vitest';
import type { StandIn } from '../../../server/test/support/standIn';
import { adapterTo } from './network';
import { Phone } from './phone';

/** A signed-in phone that has synced once, on a line that a test can cut, and that lists the requests which it carried. */
export async function phoneOnLine(server: StandIn, { email }: { email: string }) {
  const line = { isUp: true, carried: [] as string[] };
  const forward = adapterTo(() => server.url);
  const phone = new Phone(
    async (config) => {
      if (!line.isUp) throw new Error('Network Error');
      line.carried.push(config.url);
      return forward(config);
    },
    async () => {
      const { token, ok } = await server.addUser(email);
      return { token, account: await ok('getAccount') };
    },
  );
  onTestFinished(() => phone.kill());
  await phone.launch();
  await phone.data.sync();
  return { phone, line };
}
