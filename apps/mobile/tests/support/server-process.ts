import { startTestServer, type TestServer } from '@family-chores/server/testing';

// The real server, which cannot run inside Jest's React Native sandbox. It is driven by messages.
let server: TestServer | undefined;

const answers = {
  async start() {
    await server?.stop();
    server = await startTestServer({ lanAddress: () => '127.0.0.1' });
    return server.url;
  },
  codeFor: (email: string) => server!.codeFor(email),
  pushes: async () => (await server!.pushes()).splice(0),
};

process.on(
  'message',
  async ({ id, name, argument }: { id: number; name: keyof typeof answers; argument: string }) => {
    process.send!({ id, answer: await answers[name](argument) });
  },
);
process.on('disconnect', () => process.exit());
