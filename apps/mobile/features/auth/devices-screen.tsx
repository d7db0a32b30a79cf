import type { Id, SessionList } from '@family-chores/core';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { useAttempt } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { CardOfRows } from '@/ui/card';
import { formatMoment } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import { Badge, Problem } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function DevicesScreen(): ReactNode {
  const client = useClient();
  const { now } = useHome();
  const ownId = useStored((state) => state.login?.account.sessionId);
  const { run, problem } = useAttempt();
  const [sessions, setSessions] = useState<SessionList['sessions']>([]);

  const load = useCallback(async () => {
    const listed = await run(client.listSessions);
    if (listed) setSessions(listed.value.sessions);
  }, [client, run]);
  useEffect(() => void load(), [load]);

  async function revoke(id: Id): Promise<void> {
    if (await run(() => client.revokeSession(id))) await load();
  }

  return (
    <Screen title="Your devices">
      <Problem words={problem} />
      {problem && <Button kind="secondary" label="Try again" onPress={() => void load()} />}
      <CardOfRows>
        {sessions.map(({ id, deviceName, lastSeenAt }) => (
          <ListRow
            key={id}
            label={deviceName}
            detail={`Used around ${formatMoment(lastSeenAt, now)}`}
            trailing={
              id === ownId ? (
                <Badge tone="good" label="This device" />
              ) : (
                <Button
                  compact
                  kind="danger"
                  label="Sign out"
                  spokenLabel={`Sign out ${deviceName}`}
                  onPress={() => void revoke(id)}
                />
              )
            }
          />
        ))}
      </CardOfRows>
      <Text kind="small" quiet>
        A device that you sign out is wiped the next time it reaches the server.
      </Text>
    </Screen>
  );
}
