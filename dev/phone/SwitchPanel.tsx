import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Button, Modal, ScrollView, StyleSheet, Switch, Text, TextInput, View } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';
import { switchesSchema, switchStore, type Switches } from '../switches';

const SELECTED_COLOR = '#4338CA';
const UNSELECTED_COLOR = '#6B7280';

function SwitchControl({ name }: { name: keyof Switches }): ReactNode {
  const value = useStore(switchStore, (switches) => switches[name]);
  const valueSchema = switchesSchema.shape[name].unwrap();

  function setValue(nextValue: string | boolean): void {
    switchStore.setState({ [name]: nextValue });
  }

  if (typeof value === 'boolean') return <Switch aria-label={name} value={value} onValueChange={setValue} />;
  if (valueSchema instanceof z.ZodEnum) {
    return valueSchema.options.map((option) => (
      <Button
        key={option}
        title={option}
        color={option === value ? SELECTED_COLOR : UNSELECTED_COLOR}
        onPress={() => setValue(option)}
      />
    ));
  }
  return (
    <TextInput
      aria-label={name}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={setValue}
      style={styles.input}
    />
  );
}

export function SwitchPanel({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Modal animationType="slide" onRequestClose={onClose}>
      <ScrollView automaticallyAdjustKeyboardInsets contentContainerStyle={styles.content}>
        <View style={styles.row}>
          <Button title="Close" onPress={onClose} />
          <Button title="Reload app" onPress={() => reloadAppAsync()} />
        </View>
        {switchesSchema.keyof().options.map((name) => (
          <View key={name} style={styles.row}>
            <Text style={styles.name}>{name}</Text>
            <SwitchControl name={name} />
          </View>
        ))}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 20, paddingVertical: 64 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  name: { width: '100%', color: 'black', fontWeight: '600' },
  input: {
    flex: 1,
    minHeight: 44,
    padding: 8,
    borderWidth: 1,
    borderColor: UNSELECTED_COLOR,
    color: 'black',
  },
});
