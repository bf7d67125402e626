import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow, Card, ListRow} from '../../../shared/components';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectShouldOfferNotifications} from '../../../store/notifications/notifications.selectors';
import {notificationPromptAnswered} from '../../../store/notifications/notifications.slice';
import {requestPermission} from '../../../store/permissions/permissions.thunks';
import {SPACING} from '../../../theme';

/** Explains the notification permission before the system asks for it. */
export function NotificationPrompt() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectShouldOfferNotifications);

  async function allowNotifications() {
    await dispatch(requestPermission('notifications'));
    dispatch(notificationPromptAnswered());
  }

  if (!isVisible) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        icon="notifications-outline"
        title={t('notifications.prompt.title')}
        subtitle={t('notifications.prompt.message')}
      />
      <ButtonRow>
        <Button
          label={t('notifications.prompt.decline')}
          variant="secondary"
          size="compact"
          onPress={() => dispatch(notificationPromptAnswered())}
        />
        <Button
          label={t('notifications.prompt.allow')}
          size="compact"
          onPress={allowNotifications}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
});
