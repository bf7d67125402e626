import {useTranslation} from 'react-i18next';
import {
  CardList,
  LinkCard,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {describeCommand} from '../describeCommand';

/** Lists the reverted commands of an alert that has too many vehicles for a toast. */
export function UnappliedChangesScreen({
  navigation,
  route,
}: RootScreenProps<'UnappliedChanges'>) {
  const {t} = useTranslation();
  const {causeMessage, commands} = route.params;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leading="back"
          title={t('outbox.unappliedCount', {count: commands.length})}
          subtitle={causeMessage}
        />
      }
    >
      <CardList
        data={commands}
        keyExtractor={command => command.id}
        renderItem={({item: command}) => {
          const {vehicleCode, vehicleId} = command.target;
          const {icon, title} = describeCommand(command, t);
          return (
            <LinkCard
              icon={icon}
              tone="problem"
              title={vehicleCode}
              subtitle={title}
              onPress={() => navigation.navigate('VehicleProfile', {vehicleId})}
            />
          );
        }}
      />
    </Screen>
  );
}
