import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { ScrollingBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Farewell } from './farewell';

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 40 },
  line: { maxWidth: 320 },
});

interface Props {
  title: string;
  line: string;
  picture?: ReactNode;
  /** The ways in. */
  children: ReactNode;
}

export function FrontDoor({ title, line, picture, children }: Props): ReactNode {
  return (
    <ScrollingBody>
      <Column gap={12} style={styles.greeting}>
        <Logo size={84} />
        <Text role="heading" kind="title" centred>
          {title}
        </Text>
        <Text quiet centred style={styles.line}>
          {line}
        </Text>
        {picture}
      </Column>
      <Column gap={10} style={{ paddingBottom: useSafeAreaInsets().bottom }}>
        <Farewell />
        {children}
      </Column>
    </ScrollingBody>
  );
}
