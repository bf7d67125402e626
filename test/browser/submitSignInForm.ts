import {TEST_USERS, type TestUserKey} from '../../dev/testUsers';
import type {Phone} from './openPhone';

/** Signs in through the screen, unlike `Phone.signIn`. */
export async function submitSignInForm(
  {page, t}: Pick<Phone, 'page' | 't'>,
  userKey: TestUserKey,
): Promise<void> {
  const {email, password} = TEST_USERS.find(({key}) => key === userKey)!;
  await page.getByLabel(t('auth.email')).fill(email);
  await page.getByLabel(t('auth.password'), {exact: true}).fill(password);
  await page.getByRole('button', {name: t('auth.signIn')}).click();
}
