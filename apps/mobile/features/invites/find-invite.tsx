import { cleanInviteCode, readInviteLink, type InvitePreview } from '@family-chores/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServerField } from '@/features/auth/use-server-field';
import { useClient } from '@/features/shell/client';
import { useAttempt } from '@/features/shell/use-attempt';
import { QrScanner } from '@/platform/qr-scanner';
import type { CameraTrouble } from '@/platform/twins';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Note, Problem } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles } from '@/ui/theme';

const useStyles = themedStyles((theme) => ({
  viewfinder: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: theme.well,
  },
}));

const TYPE_IT = "Type the code from the parent's screen instead, or scan it with your camera app.";

const CAMERA_TROUBLES: Record<CameraTrouble, string> = {
  denied: "This app isn't allowed to use the camera",
  insecure: 'A browser only lends its camera to an HTTPS address',
  missing: "The camera couldn't be started",
};

export type FoundInvite = InvitePreview & { code: string };

interface Props {
  /** From the link that opened the app. */
  linkedCode: string | undefined;
  onFound: (invite: FoundInvite) => void;
}

/** Gets a code by camera, link or keyboard, and asks the server what it is for. */
export function FindInvite({ linkedCode, onFound }: Props): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const server = useServerField();
  const { run, isBusy, problem } = useAttempt();
  const [typed, setTyped] = useState(linkedCode ?? '');
  const [isTyping, setIsTyping] = useState(linkedCode !== undefined);
  const [cameraTrouble, setCameraTrouble] = useState<CameraTrouble | null>(null);
  const lastScanned = useRef('');

  async function look(text: string): Promise<void> {
    const link = readInviteLink(text);
    const code = link?.code ?? cleanInviteCode(text);
    setTyped(code);
    const found = await run(async () => {
      const chosen = await server.choose(link?.serverUrl);
      return chosen.ok ? client.previewInvite(code) : chosen;
    });
    if (found) onFound({ ...found.value, code });
  }

  function scanned(text: string): void {
    // The camera sees one code many times a second, and wrong guesses are counted.
    if (text === lastScanned.current || !readInviteLink(text)) return;
    lastScanned.current = text;
    void look(text);
  }

  const followLink = useEffectEvent(look);
  useEffect(() => {
    if (linkedCode !== undefined) void followLink(linkedCode);
  }, [linkedCode]);

  if (!isTyping && cameraTrouble === null) {
    return (
      <Screen
        title="Join"
        footer={
          <Button
            kind="secondary"
            label="Type the code instead"
            onPress={() => setIsTyping(true)}
          />
        }
      >
        <View style={styles.viewfinder}>
          <QrScanner onScan={scanned} onTrouble={setCameraTrouble} />
        </View>
        <Problem words={problem} />
        <Text quiet centred>
          Point the camera at the QR code on a parent's screen. They find it in Settings, under
          Invite someone.
        </Text>
      </Screen>
    );
  }
  return (
    <Screen
      title="Join"
      footer={<Button label="Continue" busy={isBusy} onPress={() => void look(typed)} />}
    >
      {cameraTrouble && (
        <Note
          tone="progress"
          words={{ message: CAMERA_TROUBLES[cameraTrouble], advice: TYPE_IT }}
        />
      )}
      {server.field}
      <TextField
        label="Invite code"
        hint="The 8 letters and numbers under the QR code."
        look="code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => void look(typed)}
        problem={problem}
      />
    </Screen>
  );
}
