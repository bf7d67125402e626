import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow, Pill} from '../../../shared/components';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import {requestPermissionOrOpenSettings} from '../../../store/permissions/permissions.thunks';

const ICON_BY_NAME = {
  location: 'navigate-outline',
  camera: 'camera-outline',
  notifications: 'notifications-outline',
} as const;

interface PermissionCardProps {
  name: keyof typeof ICON_BY_NAME;
}

export function PermissionCard({name}: PermissionCardProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isGranted =
    useAppSelector(state => selectPermissionStatus(state, name)) === 'granted';
  const title = t(`settings.permissions.${name}.name`);

  return (
    <Card>
      <ListRow
        icon={ICON_BY_NAME[name]}
        tone={isGranted ? 'primary' : 'service'}
        title={title}
        subtitle={t(`settings.permissions.${name}.purpose`)}
        trailing={
          isGranted ? (
            <Pill label={t('settings.permissions.allowed')} tone="functional" />
          ) : (
            <Button
              label={t('settings.permissions.allow')}
              accessibilityLabel={`${t('settings.permissions.allow')}: ${title}`}
              variant="tonal"
              size="compact"
              onPress={() => dispatch(requestPermissionOrOpenSettings(name))}
            />
          )
        }
      />
    </Card>
  );
}
