import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from './empty-state';
import { Input } from './field';
import { Icon } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import { GUTTER, useTheme } from './theme';
import { Touchable } from './touchable';

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER } });

export interface PickerOption {
  value: string;
  label: string;
  detail: string;
}

interface Props {
  title: string;
  options: PickerOption[];
  value: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

/** One of hundreds, found by typing. The current one comes first. */
export function PickerSheet({ title, options, value, onPick, onClose }: Props): ReactNode {
  const theme = useTheme();
  const [typed, setTyped] = useState('');
  const sought = typed.trim().toLowerCase();
  const found = options
    .filter(({ label, detail }) => `${label} ${detail}`.toLowerCase().includes(sought))
    .sort((one, other) => Number(other.value === value) - Number(one.value === value));

  function pick(picked: string): void {
    onClose();
    onPick(picked);
  }

  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <Column fill gap={8}>
        <Input
          label="Search"
          placeholder="Search"
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          style={styles.search}
        />
        <FlashList
          data={found}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState emoji="🔍" title="Nothing matches" advice="Try fewer letters." />
          }
          renderItem={({ item }) => (
            <Touchable
              role="radio"
              aria-checked={item.value === value}
              onPress={() => pick(item.value)}
            >
              <ListRow
                label={item.label}
                detail={item.detail}
                trailing={item.value === value && <Icon name="check" colour={theme.primary} />}
              />
            </Touchable>
          )}
        />
      </Column>
    </Sheet>
  );
}
