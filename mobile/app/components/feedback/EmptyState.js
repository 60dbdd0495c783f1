import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { Icon, space, Text } from '../../design-system';
import { Button } from '../base/Button';

/** `action` is the props of a Button. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.state}>
      <Icon icon={icon} size="empty" color="inputBorder" style={styles.icon} />
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({
  icon = CloudOff,
  title = t('common.loadFailed'),
  message = t('common.loadFailedHelp'),
  onRetry,
}) {
  const action = onRetry && {
    title: t('common.retry'),
    variant: 'secondary',
    onPress: () => onRetry(),
  };
  return <EmptyState icon={icon} title={title} message={message} action={action} />;
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  icon: { marginBottom: space.xs },
  action: { minWidth: 200, marginTop: space.md },
});
