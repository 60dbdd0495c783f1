import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { space } from '../../design-system';
import { Button, Screen } from '../base';
import { Notice, SkeletonCards } from '../feedback';
import { FormContext } from './FormFields';

/**
 * The screen around a `form` from useDraftForm: its notices, its fields and its Save button.
 * `openAt` names a field to scroll to.
 */
export function FormScreen({ form, openAt, saveLabel = t('common.save'), children, ...screen }) {
  const { ready, restored, problem } = form;
  const scrollRef = useRef(null);

  useEffect(() => {
    if (problem) scrollRef.current.scrollTo({ y: 0 });
  }, [problem]);

  return (
    <Screen
      {...screen}
      scrollRef={scrollRef}
      offlineText={t('forms.offline')}
      footer={<Button title={saveLabel} busy={form.saving} disabled={!ready} onPress={form.save} />}
    >
      {problem && (
        <Notice tone="error" icon={CircleAlert} title={t('forms.notSaved')} message={problem} />
      )}
      {restored && (
        <Notice icon={History} message={t('forms.unsaved')}>
          <Button
            variant="link"
            title={t('forms.discard')}
            style={styles.discard}
            onPress={form.discard}
          />
        </Notice>
      )}
      {ready ? (
        <FormContext value={{ form, scrollRef, openAt }}>
          <View style={styles.fields}>{children}</View>
        </FormContext>
      ) : (
        <SkeletonCards count={2} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingBottom: space.md },
  discard: { alignSelf: 'flex-start', marginLeft: -space.xs, marginVertical: -space.sm },
});
