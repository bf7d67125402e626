import {SHOWCASE_CODES} from '../../dev/seed/showcaseVehicles';
import {journey} from '../browser/scenario';
import {
  getStateOption,
  openVehiclePreview,
  openVehicleProfile,
} from '../browser/vehicleScreens';

journey(
  'shows a state change to a colleague in a second tab',
  {},
  async technician => {
    const code = SHOWCASE_CODES.available;
    const colleague = await technician.openPhone({user: 'colleague'});
    await openVehicleProfile(colleague, code);
    await openVehiclePreview(technician, code);

    await getStateOption(technician, 'needs_cleaning').click();

    await colleague.page
      .getByText(`Maya Okafor set ${code} to Needs cleaning`)
      .waitFor();
    await colleague.page
      .getByRole('radio', {name: 'Needs cleaning', checked: true})
      .waitFor();
  },
);
