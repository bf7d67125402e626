import {scene, type ScenarioContext} from '../../browser/scenario';

async function assignTasks({admin}: ScenarioContext, category: string) {
  const {docs} = await admin.firestore
    .collection('tasks')
    .where('status', '==', 'open')
    .where('category', '==', category)
    .get();
  await Promise.all(
    docs.map(({ref}) =>
      ref.update({assigneeId: 'technician', createdBy: 'supervisor'}),
    ),
  );
}

scene(
  'prompt and notices',
  {device: {notificationsPermission: 'requestable'}},
  async context => {
    const {page, t, capture} = context;
    const allowButton = page.getByRole('button', {
      name: t('notifications.prompt.allow'),
    });
    await page.getByText(t('home.breakdown.title')).waitFor();
    await allowButton.scrollIntoViewIfNeeded();
    await capture('notifications-prompt');

    await assignTasks(context, 'cleaning');
    await page
      .getByRole('button', {name: t('notifications.open'), exact: true})
      .waitFor();
    await capture('notifications-in-app');

    await allowButton.click();
    await assignTasks(context, 'battery_swap');
    await page.getByText(t('domain.taskCategory.battery_swap')).waitFor();
    await capture('notifications-system');
  },
);
