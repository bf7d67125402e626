import {SEED_ACCOUNTS} from '../../../dev/seed/operators';
import {grantOperatorAccess} from '../../../scripts/admin/operatorAccess';
import {getButton, getText} from '../../browser/controls';
import {openReviewList, waitForPhotos} from '../../browser/damageScreens';
import {scene} from '../../browser/scenario';

scene('queue', {user: 'supervisor'}, async phone => {
  const {admin, capture} = phone;
  await openReviewList(phone);
  await waitForPhotos(phone, 4);
  await capture('damage-review-list');
  await getText(phone, 'damage.noSeverity').click();
  await getButton(phone, 'damage.review.approve').click();
  await getText(phone, 'domain.severity.severe').click();
  await capture('damage-review-severity');
  await getButton(phone, 'damage.review.approveAs.severe').click();
  await getText(phone, 'damage.severityHint.critical').waitFor();
  await waitForPhotos(phone, 1);
  await phone.advanceTime(5000);
  await capture('damage-review');
  await getButton(phone, 'damage.review.reject').click();
  await getText(phone, 'damage.review.quickReason.unclear').click();
  await capture('damage-review-reject');

  const reviewer = await admin.auth.getUserByEmail('luis@example.com');
  const {docs} = await admin.firestore
    .collection('damageReports')
    .where('status', '==', 'pending')
    .where('severity', '!=', null)
    .get();
  await Promise.all(
    docs.map(({ref}) =>
      ref.update({
        status: 'approved',
        reviewerId: reviewer.uid,
        reviewedAt: new Date(),
      }),
    ),
  );
  await getButton(phone, 'common.done').waitFor();
  await capture('damage-review-decided-by-other');
  await getButton(phone, 'common.done').click();
  await getText(phone, 'damage.review.allDoneTitle').waitFor();
  await capture('damage-review-done');
});

scene('not loaded', {user: null}, async phone => {
  await phone.delayRequests('Listen');
  await phone.signIn('supervisor');
  await openReviewList(phone);
  await phone.capture('damage-review-loading');

  await phone.setDevice({network: 'offline'});
  await getText(phone, 'damage.notLoaded').waitFor();
  await phone.capture('damage-review-not-loaded');
});

scene('role removed', {user: 'supervisor'}, async phone => {
  const {email, displayName, role, branchIds} = SEED_ACCOUNTS.find(
    ({uid}) => uid === 'supervisor',
  );
  const account = {email, displayName, role, branchIds};
  await openReviewList(phone);
  await grantOperatorAccess(phone.admin, {...account, role: 'technician'});
  try {
    await getText(phone, 'damage.review.supervisorsOnlyTitle').waitFor();
    await phone.capture('damage-review-role-removed');
  } finally {
    await grantOperatorAccess(phone.admin, account);
  }
});
