import { MEMBER_COLOURS, type Member } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient } from '@/features/shell/client';
import { useAttempt } from '@/features/shell/use-attempt';
import { useKeepTyping } from '@/features/shell/use-keep-typing';
import { Button } from '@/ui/button';
import { Pictures } from '@/ui/choices';
import { Field, TextField } from '@/ui/field';
import { Screen } from '@/ui/screen';
import { useTheme } from '@/ui/theme';
import { AvatarField } from './avatar-field';

const styles = StyleSheet.create({ swatch: { width: 46, height: 46, borderRadius: 23 } });

type Changes = Partial<Pick<Member, 'name' | 'avatar' | 'colour'>>;

export function ProfileForm({
  member,
  children,
}: {
  member: Member;
  children: ReactNode;
}): ReactNode {
  const client = useClient();
  const theme = useTheme();
  const { run, problem } = useAttempt();
  const [changes, setChanges] = useState<Changes>({});
  const leave = useKeepTyping(Object.keys(changes).length > 0);
  const edited = { ...member, ...changes };
  const change = (more: Changes): void => setChanges({ ...changes, ...more });

  async function save(): Promise<void> {
    if (
      await run(() =>
        client.send({ type: 'member.update', args: { memberId: member.id, ...changes } }),
      )
    )
      leave();
  }

  const colours = MEMBER_COLOURS.map((colour) => ({
    value: colour,
    label: colour,
    picture: <View style={[styles.swatch, { backgroundColor: theme.members[colour].ink }]} />,
  }));
  return (
    <Screen title={member.name} footer={<Button label="Save" onPress={() => void save()} />}>
      <TextField
        label="Name"
        value={edited.name}
        onChangeText={(name) => change({ name })}
        problem={problem}
      />
      {children}
      <AvatarField
        value={edited.avatar}
        colour={edited.colour}
        onChange={(avatar) => change({ avatar })}
      />
      <Field label="Colour">
        <Pictures
          label="Colour"
          options={colours}
          value={edited.colour}
          onChange={(colour) => change({ colour })}
        />
      </Field>
    </Screen>
  );
}
