import {SHOWCASE_CODES} from '../../dev/seed/showcaseVehicles';
import {getButton, waitForText} from '../browser/controls';
import {journey} from '../browser/scenario';
import {
  getTaskRow,
  openTaskList,
  openVehicleTasks,
  selectCategory,
} from '../browser/taskScreens';

const COMPLETION_NOTE = 'Tightened the stem bolt.';

journey(
  'creates and completes a task while a colleague watches',
  {},
  async context => {
    const {page, t} = context;
    const code = SHOWCASE_CODES.available;
    const colleague = await context.openPhone({user: 'colleague'});
    await openVehicleTasks(colleague, code);
    await openVehicleTasks(context, code);

    await getButton(context, 'tasks.form.title').click();
    await selectCategory(context, 'other');
    await getButton(context, 'tasks.form.submit').click();
    await getTaskRow(colleague, 'other').click();

    await getButton(context, 'common.back').click();
    await openTaskList(context);
    await getTaskRow(context, 'other', code).click();
    await page
      .getByRole('textbox', {name: t('tasks.field.completionNote')})
      .fill(COMPLETION_NOTE);
    await getButton(context, 'tasks.action.complete').click();

    await page.getByRole('heading', {name: t('tasks.list.title')}).waitFor();
    await getTaskRow(context, 'other', code).waitFor({state: 'hidden'});
    await waitForText(colleague, COMPLETION_NOTE);
  },
);
