import { ok, type Result } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { deviceParts } from '@/platform/device-parts';
import { TextField } from '@/ui/field';

export interface ServerField {
  field: ReactNode;
  /** Points the app at the address that was typed, or at one from an invite. */
  choose: (fromInvite?: string) => Promise<Result>;
}

/** The phone app has to be told its server. The web app came from its own, and has no such field. */
export function useServerField(): ServerField {
  const client = useClient();
  const [typed, setTyped] = useState(useStored((state) => state.serverUrl) ?? '');
  if (deviceParts.fixedServerUrl !== null)
    return { field: null, choose: () => Promise.resolve(ok(null)) };

  return {
    choose(fromInvite) {
      setTyped(fromInvite ?? typed);
      return client.chooseServer(fromInvite ?? typed);
    },
    field: (
      <TextField
        label="Server address"
        hint="The address that your family's server printed when it started."
        placeholder="192.168.1.20:4280"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    ),
  };
}
