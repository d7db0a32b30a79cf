import { checkText, TASK_EMOJI, type Words } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardOfRows } from '@/ui/card';
import { Pictures } from '@/ui/choices';
import { EmojiTile } from '@/ui/emoji-tile';
import { Input, TextField } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Problem } from '@/ui/note';
import { Sheet } from '@/ui/sheet';
import { Touchable } from '@/ui/touchable';
import { emojiOf, type Draft } from './draft';

const styles = StyleSheet.create({
  top: { padding: 12 },
  title: { flex: 1, paddingHorizontal: 8, fontSize: 20, fontWeight: '600' },
});

const PICTURES = TASK_EMOJI.map((emoji) => ({
  value: emoji,
  label: emoji,
  picture: <EmojiTile emoji={emoji} size={44} round />,
}));

interface Props {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
  problem: Words | null;
}

export function TitleCard({ draft, onChange, problem }: Props): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const emoji = emojiOf(draft);

  function pick(picked: string): void {
    if (checkText('emoji', picked)) return;
    onChange({ emoji: picked });
    setIsPicking(false);
  }

  return (
    <Column gap={6}>
      <CardOfRows>
        <Row gap={4} style={styles.top}>
          <Touchable aria-label={`Picture: ${emoji}`} onPress={() => setIsPicking(true)}>
            <EmojiTile emoji={emoji} />
          </Touchable>
          <Input
            look="bare"
            label="Title"
            placeholder="What needs doing?"
            autoFocus={draft.title === ''}
            value={draft.title}
            onChangeText={(title) => onChange({ title })}
            style={styles.title}
          />
        </Row>
        <Input
          look="bare"
          label="Notes"
          placeholder="Notes"
          multiline
          value={draft.notes}
          onChangeText={(notes) => onChange({ notes })}
        />
      </CardOfRows>
      <Problem words={problem} />
      {isPicking && (
        <Sheet title="Choose a picture" onClose={() => setIsPicking(false)}>
          <Pictures label="Picture" options={PICTURES} value={emoji} onChange={pick} />
          <TextField label="Or type any emoji" value="" onChangeText={pick} />
        </Sheet>
      )}
    </Column>
  );
}
