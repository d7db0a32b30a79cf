import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shell } from '@/platform/shell';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { GUTTER, themedStyles, useIsWide } from './theme';

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: theme.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: theme.page,
  },
  floating: { borderRadius: 28 },
  tall: { height: '90%' },
  header: {
    justifyContent: 'space-between',
    paddingTop: 14,
    paddingLeft: GUTTER + 4,
    paddingRight: 10,
  },
  body: { gap: 12, padding: GUTTER, paddingTop: 6 },
}));

interface Props {
  title: string;
  onClose: () => void;
  /** Takes the whole height, and leaves scrolling to the list inside it. */
  holdsList?: boolean;
  children: ReactNode;
}

/** A dialog, which rises from the bottom on a phone. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, holdsList, children }: Props): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior={shell.keyboardBehavior}
        style={[styles.scrim, isWide && styles.centred]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.floating,
            holdsList && styles.tall,
            { paddingBottom: bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} kind="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {holdsList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
