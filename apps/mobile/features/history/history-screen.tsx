import { historyDate, type Task } from '@family-chores/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHome } from '@/features/shell/home';
import { useWords } from '@/features/shell/use-attempt';
import { TaskSummary } from '@/features/tasks/task-summary';
import { Button } from '@/ui/button';
import { CardSlice, placeIn } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Input } from '@/ui/field';
import { formatDay } from '@/ui/format-date';
import { Row } from '@/ui/layout';
import { LIST_PADDING } from '@/ui/picture-row';
import { Screen } from '@/ui/screen';
import { GUTTER } from '@/ui/theme';
import { FilterSheet, type Filters } from './filter-sheet';
import { useHistory } from './use-history';

const TYPING_PAUSE_MS = 200;

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  input: { flex: 1 },
});

function HistoryRow({ task }: { task: Task }): ReactNode {
  const { today, household } = useHome();
  const when = formatDay(historyDate(task, household.timeZone), today);
  return (
    <TaskSummary
      task={task}
      when={when}
      showsAssignee
      showsStatus
      onOpen={() => router.navigate(`/tasks/${task.id}`)}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const words = useWords();
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const query = useMemo(() => ({ ...filters, text }), [filters, text]);
  const { tasks, refusal, loadMore } = useHistory(query);
  const count = Object.values(filters).filter(Boolean).length;

  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function clear(): void {
    setFilters({});
    setTyped('');
  }

  function empty(): React.JSX.Element | null {
    if (!tasks)
      return (
        refusal && (
          <EmptyState emoji="📡" title={words(refusal).message} advice={words(refusal).advice} />
        )
      );
    if (count === 0 && text === '')
      return (
        <EmptyState emoji="📖" title="No history yet" advice="Every task is kept here, for good." />
      );
    return (
      <EmptyState emoji="🔍" title="Nothing matches" advice="Try other words, or fewer filters.">
        <Button kind="secondary" label="Show everything" onPress={clear} />
      </EmptyState>
    );
  }

  return (
    <Screen title="History" holdsList>
      <Row gap={8} style={styles.search}>
        <Input
          label="Search"
          placeholder="Search tasks"
          inputMode="search"
          value={typed}
          onChangeText={setTyped}
          style={styles.input}
        />
        <Button
          kind={count > 0 ? 'primary' : 'secondary'}
          icon="filter"
          label={count > 0 ? `Filters (${count})` : 'Filters'}
          onPress={() => setIsFiltering(true)}
        />
      </Row>
      <FlashList
        key={JSON.stringify(query)}
        data={tasks}
        keyExtractor={({ id }) => id}
        contentContainerStyle={LIST_PADDING}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        ListEmptyComponent={empty()}
        renderItem={({ item, index }) => (
          <CardSlice {...placeIn(tasks ?? [], index)}>
            <HistoryRow task={item} />
          </CardSlice>
        )}
      />
      {isFiltering && (
        <FilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
