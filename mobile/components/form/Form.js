import { createContext, useContext } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

const SubmitContext = createContext(null);

export default function Form({ form, submit, style, children }) {
  return (
    <FormProvider {...form}>
      <SubmitContext value={submit}>
        <View style={[styles.form, style]}>{children}</View>
      </SubmitContext>
    </FormProvider>
  );
}

export function useSubmit() {
  return useContext(SubmitContext);
}

const styles = StyleSheet.create({
  form: { gap: 14 },
});
