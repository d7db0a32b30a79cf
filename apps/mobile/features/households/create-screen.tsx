import { AVATARS, type TextField as FieldName, type Words } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { AvatarField } from '@/features/members/avatar-field';
import { useClient, useStored } from '@/features/shell/client';
import { useAttempt } from '@/features/shell/use-attempt';
import { deviceTimeZone, regionalCurrency } from '@/platform/locale';
import { Button } from '@/ui/button';
import { CardOfRows } from '@/ui/card';
import { TextField } from '@/ui/field';
import { Problem } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { CurrencyRow, TimeZoneRow } from './pickers';

export function CreateScreen(): ReactNode {
  const client = useClient();
  const { run, isBusy, refusal, problem } = useAttempt();
  const needsLink = useStored(
    ({ login, setupToken }) => !login?.account.mayStartHousehold && !setupToken,
  );
  const [link, setLink] = useState('');
  const [name, setName] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [avatar, setAvatar] = useState<string>(AVATARS[0]);
  const [currency, setCurrency] = useState(regionalCurrency);
  const [timeZone, setTimeZone] = useState(deviceTimeZone);

  const create = (): void =>
    void run(async () => {
      if (link !== '') await client.keepSetupToken(link.trim().replace(/.*setup=/, ''));
      return client.createHousehold({ name, displayName, avatar, currency, timeZone });
    });

  const wrongField = refusal && 'field' in refusal ? refusal.field : null;
  const problemWith = (field: FieldName | null): Words | null =>
    wrongField === field ? problem : null;
  return (
    <Screen
      title="Create a household"
      footer={
        <>
          <Problem words={problemWith(null)} />
          <Button label="Create household" busy={isBusy} onPress={create} />
        </>
      }
    >
      {(needsLink || link !== '') && (
        <TextField
          label="Setup link"
          hint="Whoever runs this server can print one with “family-chores setup-link”."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={link}
          onChangeText={setLink}
        />
      )}
      <TextField
        label="Household name"
        placeholder="Home"
        autoFocus
        value={name}
        onChangeText={setName}
        problem={problemWith('householdName')}
      />
      <TextField
        label="Your name"
        placeholder="What the family calls you"
        autoComplete="given-name"
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={create}
        problem={problemWith('name')}
      />
      <CardOfRows>
        <CurrencyRow value={currency} onPick={setCurrency} />
        <TimeZoneRow value={timeZone} onPick={setTimeZone} />
      </CardOfRows>
      <AvatarField value={avatar} onChange={setAvatar} />
    </Screen>
  );
}
