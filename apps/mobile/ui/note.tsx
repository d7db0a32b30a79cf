import type { Words } from '@family-chores/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shell } from '@/platform/shell';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, useTheme, type Tone } from './theme';

const styles = StyleSheet.create({
  note: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.control },
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    flexShrink: 0,
  },
});

interface Props {
  tone: Tone;
  words: Words;
  /** What the words are about, above them. */
  subject?: string;
  action?: ReactNode;
  isAlert?: boolean;
}

export function Note({
  tone,
  words: { message, advice },
  subject,
  action,
  isAlert,
}: Props): ReactNode {
  const { tint, ink } = useTheme().tones[tone];
  useEffect(() => {
    if (isAlert) shell.announce(message);
  }, [isAlert, message]);

  const small = (text: string | undefined): ReactNode =>
    text && (
      <Text kind="small" colour={ink}>
        {text}
      </Text>
    );
  return (
    <Row
      gap={10}
      role={isAlert ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: tint }]}
    >
      {isAlert && <Icon name="alert" colour={ink} size={20} />}
      <Column fill>
        {small(subject)}
        <Text kind="label" colour={ink}>
          {message}
        </Text>
        {small(advice)}
      </Column>
      {action}
    </Row>
  );
}

/** What went wrong, if anything did. */
export function Problem({ words }: { words: Words | null | undefined }): ReactNode {
  return words && <Note tone="bad" words={words} isAlert />;
}

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactNode {
  const { tint, ink } = useTheme().tones[tone];
  return (
    <Text kind="smallStrong" colour={ink} style={[styles.badge, { backgroundColor: tint }]}>
      {label}
    </Text>
  );
}
