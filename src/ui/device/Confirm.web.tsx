import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { Button } from '../Button';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import { FLOATING, radius, space, themed } from '../theme';
import type { Confirm, Question } from './question';

const ConfirmContext = createContext<Confirm>(async () => false);

export const useConfirm = (): Confirm => useContext(ConfirmContext);

const useStyles = themed((colours) => ({
  scrim: { backgroundColor: colours.scrim },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  box: {
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: colours.paper,
    boxShadow: FLOATING,
  },
  buttons: { justifyContent: 'flex-end', marginTop: space.sm },
}));

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [asked, setAsked] = useState<Question & { resolve(yes: boolean): void }>();
  const confirm = useCallback<Confirm>((question) => new Promise((resolve) => setAsked({ ...question, resolve })), []);

  function answer(yes: boolean): void {
    setAsked(undefined);
    asked?.resolve(yes);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Modal transparent aria-label={asked.title} onRequestClose={() => answer(false)}>
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centred}>
            <Stack style={styles.box}>
              <Text variant="title" role="heading" aria-level={2}>
                {asked.title}
              </Text>
              {asked.text ? <Text tone="muted">{asked.text}</Text> : null}
              <Inline wrap style={styles.buttons}>
                <Button label={asked.no} onPress={() => answer(false)} />
                <Button
                  label={asked.yes}
                  kind={asked.destructive ? 'danger' : 'primary'}
                  onPress={() => answer(true)}
                />
              </Inline>
            </Stack>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}
