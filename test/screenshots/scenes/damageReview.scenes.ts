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
