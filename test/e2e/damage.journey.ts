import {SHOWCASE_CODES} from '../../dev/seed/showcaseVehicles';
import {getButton, getText} from '../browser/controls';
import {
  dragPhotos,
  openReportForm,
  openReviewList,
  takePhotos,
} from '../browser/damageScreens';
import {journey} from '../browser/scenario';

journey(
  'reports damage offline, and a supervisor approves it',
  {},
  async technician => {
    const code = SHOWCASE_CODES.available;
    await openReportForm(technician, code);
    await technician.setDevice({network: 'offline'});
    await takePhotos(technician, 2);
    await getButton(technician, 'common.done').click();
    await getButton(technician, 'domain.bodyArea.deck').click();
    await getButton(technician, 'damage.form.submit').click();
    await getText(technician, 'common.waitingToSync').waitFor();

    await technician.setDevice({network: 'online'});
    await getText(technician, 'damage.status.pending').waitFor();

    const supervisor = await technician.openPhone({user: 'supervisor'});
    await openReviewList(supervisor);
    await supervisor.page.getByRole('button', {name: code}).click();
    await dragPhotos(supervisor, 2);
    await getText(supervisor, 'photos.position', {
      position: 2,
      photoCount: 2,
    }).waitFor();
    await getButton(supervisor, 'damage.review.approve').click();
    await getText(supervisor, 'domain.severity.moderate').click();
    await getButton(supervisor, 'damage.review.approveAs.moderate').click();

    await getText(technician, 'damage.status.approved').click();
    await getText(technician, 'damage.detail.repairTask').waitFor();
  },
);
