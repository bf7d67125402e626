import type {Command} from '../../domain/command';
import {compareByCode} from '../../domain/vehicleCode';
import type {Alert, CommandAlertCause} from '../../store/alerts/alerts.slice';

export interface CommandAlertGroup {
  cause: CommandAlertCause;
  commands: Command[];
  vehicleCodes: string[];
}

/** Groups by cause, so that a bulk failure is one message that names its vehicles. */
export function groupCommandAlerts(alerts: Alert[]): CommandAlertGroup[] {
  const commandAlerts = alerts.filter(
    alert => alert.kind === 'commandNotApplied',
  );
  const causes = new Set(commandAlerts.map(alert => alert.cause));
  return [...causes].map(cause => {
    const commands = commandAlerts
      .filter(alert => alert.cause === cause)
      .map(alert => alert.command)
      .sort((first, second) =>
        compareByCode(
          {code: first.target.vehicleCode},
          {code: second.target.vehicleCode},
        ),
      );
    const vehicleCodes = [
      ...new Set(commands.map(command => command.target.vehicleCode)),
    ];
    return {cause, commands, vehicleCodes};
  });
}
